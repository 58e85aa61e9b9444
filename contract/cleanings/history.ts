import { z } from 'zod';

import { channelShape } from '../notices/settings';
import { instant } from '../shapes';
import { cancelReason } from './state';

export const historyKind = z.enum([
  'created',
  'offered',
  'taken',
  'joined_series',
  'unassigned',
  'sent',
  'not_sent',
  'seen',
  'accepted',
  'declined',
  'handed_back',
  'unanswered',
  'proposed',
  'withdrawn',
  'lapsed',
  'approved',
  'rejected',
  'moved',
  'new_arrival',
  'edited',
  'cancelled',
  'restored',
  'checked_in',
  'check_in_undone',
  'finished',
  'closed',
]);
export type HistoryKind = z.infer<typeof historyKind>;

export const historyDetails = z
  .object({
    /** The start that was proposed, approved or moved to. */
    start: instant,
    note: z.string(),
    channel: channelShape,
    reason: cancelReason,
  })
  .partial();
export type HistoryDetails = z.infer<typeof historyDetails>;

export interface HistoryEvent {
  kind: HistoryKind;
  /** Whose job it was, or became. */
  cleanerId: string | null;
  details?: HistoryDetails;
}
