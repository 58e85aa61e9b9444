import type { TFunction } from 'i18next';

import type { SupplyLabel } from '@/contract/supplies/shapes';
import { USUAL_SUPPLIES } from '@/contract/supplies/usual';

import type { Formatter } from './format';

export function supplyName(t: TFunction, { usual, name }: Omit<SupplyLabel, 'unit'>): string {
  return usual && !name ? t(`supplies.usual.${usual}`) : name;
}

/** The unit that suits `count`. Without one, its plural. */
export function supplyUnit(t: TFunction, { usual, unit }: SupplyLabel, count = 2): string {
  return usual && !unit ? t(`supplies.units.${USUAL_SUPPLIES[usual].unit}`, { count }) : unit;
}

/** "3 rolls". */
export function supplyQuantity(t: TFunction, format: Formatter, supply: SupplyLabel, count: number): string {
  return `${format.number(count)} ${supplyUnit(t, supply, count)}`.trim();
}
