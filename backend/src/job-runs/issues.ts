import { and, eq } from 'drizzle-orm';

import * as calls from '@/contract/calls';
import type { Cleaning } from '@/contract/cleanings/state';

import type { Sender } from '../access/senders';
import { type IssueRow, issues } from '../database/schema/job-runs';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { tellOrganisers } from './tell-organisers';

const MAX_ISSUES = 100;

function issuesChanged(tx: Transaction, { organisationId }: Cleaning): void {
  tx.live.refresh({ organisationIds: [organisationId] }, calls.resolveIssue.topics);
}

export async function reportIssue(
  tx: Transaction,
  sender: Sender,
  issue: Pick<IssueRow, 'id' | 'kind' | 'note' | 'mediaId' | 'reportedAt' | 'late'>,
): Promise<void> {
  const { cleaning, membershipId: cleanerId } = sender;
  const { id: cleaningId, organisationId, propertyId } = cleaning;
  const reported = await tx.db.$count(
    issues,
    and(eq(issues.cleaningId, cleaningId), eq(issues.cleanerId, cleanerId)),
  );
  if (reported >= MAX_ISSUES) throw new Refusal(409, 'jobRuns.tooManyIssues', { limit: MAX_ISSUES });

  await tx.db.insert(issues).values({ ...issue, cleaningId, organisationId, propertyId, cleanerId });
  await tellOrganisers(tx, sender, {
    kind: issue.kind === 'broken' ? 'broken' : 'lowStock',
    note: issue.note,
  });
  issuesChanged(tx, cleaning);
}

export async function resolveIssue(
  tx: Transaction,
  cleaning: Cleaning,
  issueId: string,
  resolved: boolean,
): Promise<void> {
  const [issue] = await tx.db
    .update(issues)
    .set({ resolvedAt: resolved ? tx.now : null })
    .where(and(eq(issues.cleaningId, cleaning.id), eq(issues.id, issueId)))
    .returning({ id: issues.id });
  found(issue);
  issuesChanged(tx, cleaning);
}
