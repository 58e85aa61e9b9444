import type { TFunction } from 'i18next';

import { confirm } from '../confirm';

/** Asks before calendars are removed, and says how many cleanings that cancels. */
export function confirmCancelling(
  t: TFunction,
  count: number,
  question: { title: string; confirmLabel: string },
): Promise<boolean> {
  const message =
    count > 0 ? t('calendars.source.removeCancels', { count }) : t('calendars.source.removeCancelsNone');
  return confirm({ ...question, message, danger: true });
}
