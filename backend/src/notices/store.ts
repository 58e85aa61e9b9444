import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { distinct } from '@/contract/lists';
import { NOTICE_EVENT, type Subject } from '@/contract/notices/shapes';
import { after, MINUTE, type Moment } from '@/contract/time';

import { enqueue } from '../platform/jobs';
import type { Transaction } from '../platform/transaction';
import { address, type Addressed } from './addressing';
import type { NoticeDraft } from './draft';
import { composeMessagesJob } from './jobs';
import { mergeNotices } from './merge';
import { presentNotice, type StoredNotice } from './present';

/** After this long the notices go out anyway, since the process that held them may have died. */
const LONGEST_GATHERING = 3 * MINUTE;

/** On the context within `gatherMessages`. */
export interface Gathering {
  gatheringId?: string;
}

type NewNotice = Omit<StoredNotice, 'id'> & { personName: string | null };

function instantOf(moment: Moment | null | undefined): string | undefined {
  return moment ? new Date(moment).toISOString() : undefined;
}

function subjectOf({ draft, origin }: Addressed): Subject {
  return {
    propertyId: draft.propertyId,
    propertyName: origin?.propertyName,
    timeZone: origin?.timeZone,
    cleaningId: draft.cleaningId,
    seriesId: draft.seriesId ?? undefined,
    start: instantOf(draft.start),
    previousStart: instantOf(draft.previousStart),
    proposedStart: instantOf(draft.proposedStart),
    supply: draft.supply,
    label: draft.label || undefined,
    note: draft.note || undefined,
    threadId: draft.threadId,
  };
}

function noticesOf(addressed: Addressed, createdAt: Date): NewNotice[] {
  const { draft, origin, personName, readerIds } = addressed;
  const subjects = [subjectOf(addressed)];
  return readerIds.map((userId) => ({
    userId,
    kind: draft.kind,
    organisationId: origin?.organisationId ?? null,
    organisationName: origin?.organisationName ?? null,
    personId: draft.personId ?? draft.actorId ?? null,
    personName,
    subjects,
    createdAt,
    read: false,
  }));
}

/** Writes notices and, outside a gathering, queues their messages. */
export async function insertNotices(tx: Transaction & Gathering, rows: StoredNotice[]): Promise<void> {
  if (rows.length === 0) return;
  const { gatheringId = null } = tx;
  const dueAt = after(tx.now, gatheringId ? LONGEST_GATHERING : 0);
  await tx.db.execute(sql`
    insert into notices (
      id, user_id, kind, organisation_id, organisation_name, person_id, subjects, read, created_at,
      due_at, gathering_id
    )
    select *, ${dueAt}::timestamptz, ${gatheringId}::uuid
    from json_to_recordset(${JSON.stringify(rows)}::json) as notice(
      id uuid, "userId" uuid, kind text, "organisationId" uuid, "organisationName" text, "personId" uuid,
      subjects jsonb, read boolean, "createdAt" timestamptz
    )`);
  const userIds = distinct(rows.map(({ userId }) => userId));
  if (!gatheringId) await enqueue(tx, composeMessagesJob, [{ payload: { userIds } }]);
}

/** Stores notices with the change that caused them. On commit they reach open apps and are queued to go out. */
export async function storeNotices(tx: Transaction, drafts: NoticeDraft[]): Promise<void> {
  const drafted = (await address(tx, drafts)).flatMap((addressed) => noticesOf(addressed, tx.now));
  const rows = mergeNotices(drafted).map((notice) => ({ ...notice, id: randomUUID() }));
  await insertNotices(tx, rows);
  for (const row of rows) {
    tx.live.emit({ userIds: [row.userId] }, NOTICE_EVENT, presentNotice(row, row.personName));
  }
}
