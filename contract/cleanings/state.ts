import { z } from 'zod';

import { id, text } from '../shapes';

export const cleaningStatus = z.enum(['pending', 'accepted', 'proposed', 'in_progress', 'done', 'cancelled']);
export type CleaningStatus = z.infer<typeof cleaningStatus>;

/** The statuses of a cleaning that is still to be started. */
export const OPEN_STATUSES = ['pending', 'accepted', 'proposed'] as const satisfies CleaningStatus[];

/** A cancelled cleaning is kept up to date too, since it may come back. */
export const UNSTARTED_STATUSES = [...OPEN_STATUSES, 'cancelled'] as const;

export const cleaningOrigin = z.enum(['checkout', 'one_off', 'series']);
export type CleaningOrigin = z.infer<typeof cleaningOrigin>;

export const cancelReason = z.enum([
  'organiser',
  'stay_gone',
  'merged',
  'source_removed',
  'series_changed',
  'archived',
]);
export type CancelReason = z.infer<typeof cancelReason>;

/** `unconfirmed`: the property's position is only its town's, so nobody is called off-site. */
export const checkInPlace = z.enum(['on_site', 'off_site', 'no_location', 'unconfirmed']);
export type CheckInPlace = z.infer<typeof checkInPlace>;

export const MAX_EXTRA_TASKS = 30;

export const extraTaskShape = z.object({ id, title: text(120).min(1), photoRequired: z.boolean() });
export type ExtraTask = z.infer<typeof extraTaskShape>;

/** What a person has decided, and sync therefore leaves alone. */
export type HandSet = 'time' | 'duration' | 'guests' | 'pet' | 'baby';

export type Alarm = 'halfway' | 'answer_by' | 'proposal_waiting' | 'proposal_lapse' | 'eve' | 'no_check_in';

/** All that is stored about a cleaning. */
export interface Cleaning {
  id: string;
  organisationId: string;
  propertyId: string;
  origin: CleaningOrigin;
  status: CleaningStatus;
  /** Rises whenever what an answer would mean changes: the time, the cleaner, the status or the proposal. */
  version: number;
  createdAt: Date;

  scheduledStart: Date;
  /** The property's day of `scheduledStart`. */
  day: string;
  durationMin: number;
  /** The start that the cleaner knew before it moved, until they answer. */
  movedFrom: Date | null;

  checkoutDay: string | null;
  checkoutAt: Date | null;
  windowEnd: Date;
  nextArrival: Date | null;
  nextGuests: number | null;
  /** The day on which the leaving guests had arrived. */
  stayStartDay: string | null;
  reservationCode: string | null;

  seriesId: string | null;
  seriesDay: string | null;
  /** True while this date is part of the one standing offer of its series. */
  seriesOffer: boolean;

  guests: number;
  guestsEstimated: boolean;
  pet: boolean;
  baby: boolean;
  note: string;
  extraTasks: ExtraTask[];
  setByHand: HandSet[];

  /** A membership, which may still be an invitation. */
  cleanerId: string | null;
  selfAssigned: boolean;
  /** Who declined the job or let it pass. It is not passed on to them again. */
  declinedBy: string[];
  seenAt: Date | null;
  remindAt: Date | null;
  answerBy: Date | null;

  proposedStart: Date | null;
  proposalNote: string;
  proposedAt: Date | null;
  /** The status that a withdrawn or lapsed proposal gives way to. */
  proposedFrom: 'pending' | 'accepted' | null;

  alarmsRung: Alarm[];
  /** When the next alarm rings. */
  dueAt: Date | null;
  cancelReason: CancelReason | null;

  checkInAt: Date | null;
  checkInLat: number | null;
  checkInLng: number | null;
  checkInDistanceM: number | null;
  checkInPlace: CheckInPlace | null;
  /** When a check-in that was recorded offline reached the server. */
  checkInReceivedAt: Date | null;
  finishedAt: Date | null;
  /** When a finish that was recorded offline reached the server. */
  finishReceivedAt: Date | null;
  conditionScore: number | null;
  /** Closed by an organiser, and not finished by the cleaner. */
  incomplete: boolean;
}
