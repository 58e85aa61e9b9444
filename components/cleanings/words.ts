import type { TFunction } from 'i18next';

import type { CleaningParticulars, CleaningSummary } from '@/contract/cleanings/shapes';
import { addressLine, dotted } from '@/locales/common-words';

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

export function addressOf({ street, property }: CleaningParticulars): string {
  return addressLine({ street, town: property.town });
}
