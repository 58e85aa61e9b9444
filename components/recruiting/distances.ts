import { useTranslation } from 'react-i18next';

import { useDistancesFromHome } from '@/api/recruiting';
import { MAX_RADIUS_KM } from '@/contract/recruiting/shapes';
import { useFormat } from '@/utils/use-format';

/** The radii on offer, in kilometres. */
export const RADII = [5, 10, 20, 30, MAX_RADIUS_KM];
export const USUAL_RADIUS_KM = 20;

export function useKilometres(): (km: number) => string {
  const format = useFormat();
  return (km) => format.distance(km * 1000);
}

/** "12 km from home", for a property where a job awaits a cleaner who has a profile. */
export function useFromHome(propertyId = ''): string | undefined {
  const { t } = useTranslation();
  const kilometres = useKilometres();
  const km = useDistancesFromHome().data?.[propertyId];
  return km === undefined ? undefined : t('recruiting.fromHome', { distance: kilometres(km) });
}
