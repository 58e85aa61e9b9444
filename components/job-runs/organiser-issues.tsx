import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolveIssue } from '@/api/job-runs';
import type { Issue } from '@/contract/job-runs/shapes';
import type { Media } from '@/contract/media/shapes';

import { Button } from '../button';
import { Row } from '../layout';
import { IssueRow } from './issue-row';

function ResolveButton({ cleaningId, issue }: { cleaningId: string; issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const resolve = useResolveIssue();
  const label = t(issue.resolved ? 'jobRuns.issues.reopen' : 'jobRuns.issues.resolve');
  return (
    <Row>
      <Button
        variant="link"
        label={label}
        aria-label={`${label}: ${issue.note}`}
        loading={resolve.isPending}
        onPress={() =>
          resolve.mutate({ params: { cleaningId, issueId: issue.id }, body: { resolved: !issue.resolved } })
        }
      />
    </Row>
  );
}

interface OrganiserIssuesProps {
  cleaningId: string;
  issues: readonly Issue[];
  media: readonly Media[];
  timeZone: string;
}

/** A cleaning's issues with their photos, for somebody who can resolve them. */
export function OrganiserIssues({ cleaningId, issues, media, timeZone }: OrganiserIssuesProps): ReactNode {
  return issues.map((issue) => (
    <IssueRow key={issue.id} issue={issue} evidence={media} timeZone={timeZone}>
      <ResolveButton cleaningId={cleaningId} issue={issue} />
    </IssueRow>
  ));
}
