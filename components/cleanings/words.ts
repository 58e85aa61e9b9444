import type { TFunction } from 'i18next';

import type { CleaningParticulars, CleaningSummary } from '@/contract/cleanings/shapes';
import type { Colleague } from '@/contract/teams/shapes';

import type { ShownStatus } from '../status';

export function shownStatus({ status, cleaner }: Pick<CleaningSummary, 'status' | 'cleaner'>): ShownStatus {
  return status === 'pending' && !cleaner ? 'unassigned' : status;
}

export function nameOf(t: TFunction, colleague: Colleague | null): string {
  return colleague?.name ?? t('common.formerMember');
}

type Party = Pick<CleaningSummary, 'guests' | 'guestsEstimated' | 'pet' | 'baby'>;

/** Who stayed: "6 guests · Pet". */
export function partyOf(t: TFunction, { guests, guestsEstimated, pet, baby }: Party): string {
  return dotted(
    guests > 0 && t(guestsEstimated ? 'cleanings.guestsAtMost' : 'cleanings.guestCount', { count: guests }),
    pet && t('cleanings.pet'),
    baby && t('cleanings.baby'),
  );
}

/** "3 bedrooms · 2 bathrooms". */
export function sizeOf(
  t: TFunction,
  kind: CleaningSummary['property']['kind'],
  { bedrooms, bathrooms }: { bedrooms: number; bathrooms: number },
): string {
  return dotted(
    bedrooms > 0 &&
      t(kind === 'office' ? 'cleanings.offer.rooms' : 'cleanings.offer.bedrooms', { count: bedrooms }),
    bathrooms > 0 && t('cleanings.offer.bathrooms', { count: bathrooms }),
  );
}

/** Facts side by side, leaving out those that do not apply. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function addressOf({ street, property }: CleaningParticulars): string {
  return [street, property.town].filter(Boolean).join(', ');
}
