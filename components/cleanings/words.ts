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

/** Facts side by side, leaving out those that do not apply. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function addressOf({ street, property }: CleaningParticulars): string {
  return [street, property.town].filter(Boolean).join(', ');
}
