import type { NoticeKind } from '@/contract/notices/kinds';
import type { Subject } from '@/contract/notices/shapes';
import type { Moment } from '@/contract/time';

/** What to tell, and whom. The facts are those of a notice's subject. */
export interface NoticeDraft {
  kind: NoticeKind;
  /**
   * `organisers` are the owners and the property's managers. A membership that is not active, such as an
   * invited number, is told nothing.
   */
  to: 'organisers' | 'owners' | { membershipId: string } | { userId: string };
  /** The membership or user who acted. Nobody is told of what they did themselves. */
  actorId?: string | null;
  /** The membership or user whom the notice names, if that is not the actor. */
  personId?: string | null;
  /** Needed only without a property. */
  organisationId?: string;
  propertyId?: string;
  cleaningId?: string;
  seriesId?: string | null;
  /** The cleaning's start once this transaction commits. */
  start?: Moment;
  previousStart?: Moment | null;
  proposedStart?: Moment | null;
  supply?: Subject['supply'];
  label?: string | null;
  note?: string | null;
  threadId?: string;
}
