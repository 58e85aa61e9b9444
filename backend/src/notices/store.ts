import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { NOTICE_EVENT, type Subject } from '@/contract/notices/shapes';
import { after, type Moment } from '@/contract/time';

import { enqueue } from '../platform/jobs';
import type { Transaction } from '../platform/transaction';
import { address, type Addressed } from './addressing';
import type { NoticeDraft } from './draft';
import { type Gathering, LONGEST_GATHERING } from './gathering';
import { composeMessagesJob } from './jobs';
import { distinct } from './people';
import { presentNotice, type StoredNotice } from './present';

type NewNotice = StoredNotice & { personName: string | null };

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

/** Drafts that differ only in their subject become one notice for each reader. */
function merge(addressed: Addressed[], createdAt: Date): NewNotice[] {
  const startOf = ({ draft }: Addressed): number => new Date(draft.start ?? 0).getTime();
  const merged = new Map<string, NewNotice>();
  for (const entry of addressed.toSorted((one, other) => startOf(one) - startOf(other))) {
    const { draft, origin, personName } = entry;
    const shared = {
      kind: draft.kind,
      organisationId: origin?.organisationId ?? null,
      organisationName: origin?.organisationName ?? null,
      personId: draft.personId ?? draft.actorId ?? null,
    };
    const subject = subjectOf(entry);
    for (const userId of entry.readerIds) {
      const key = [userId, shared.kind, shared.organisationId, shared.personId].join();
      const notice = merged.get(key) ?? {
        ...shared,
        id: randomUUID(),
        userId,
        personName,
        createdAt,
        read: false,
        subjects: [],
      };
      notice.subjects.push(subject);
      merged.set(key, notice);
    }
  }
  return [...merged.values()];
}

/** Stores notices with the change that caused them. On commit they reach open apps and are queued to go out. */
export async function storeNotices(tx: Transaction & Gathering, drafts: NoticeDraft[]): Promise<void> {
  const rows = merge(await address(tx, drafts), tx.now);
  if (rows.length === 0) return;

  const { gatheringId = null } = tx;
  await tx.db.execute(sql`
    insert into notices (
      id, user_id, kind, organisation_id, organisation_name, person_id, subjects, created_at, due_at, gathering_id
    )
    select *, ${tx.now}::timestamptz, ${after(tx.now, gatheringId ? LONGEST_GATHERING : 0)}::timestamptz, ${gatheringId}::uuid
    from json_to_recordset(${JSON.stringify(rows)}::json) as notice(
      id uuid, "userId" uuid, kind text, "organisationId" uuid, "organisationName" text, "personId" uuid, subjects jsonb
    )`);
  if (!gatheringId) {
    await enqueue(tx, composeMessagesJob, [
      { payload: { userIds: distinct(rows.map(({ userId }) => userId)) } },
    ]);
  }
  tx.afterCommit(() => {
    for (const row of rows)
      tx.live.emit({ userIds: [row.userId] }, NOTICE_EVENT, presentNotice(row, row.personName));
  });
}
