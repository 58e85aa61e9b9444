import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '@/contract/job-runs/shapes';

import { Card } from '../card';
import { Text } from '../text';
import type { Evidence } from './evidence';
import { EvidenceRows } from './evidence-row';
import { IssueRow } from './issue-row';

interface JobExtrasProps {
  issues: Job['issues'];
  evidence: readonly Evidence[];
  timeZone: string;
}

/** The issues that were reported, each with its photo, and then the rest of the given photos and videos. */
export function JobExtras({ issues, evidence, timeZone }: JobExtrasProps): ReactElement {
  const { t } = useTranslation();
  const others = evidence.filter(({ id }) => !issues.some(({ mediaId }) => mediaId === id));
  return (
    <>
      {issues.length > 0 && (
        <Card>
          <Text variant="heading">{t('jobRuns.issues.title')}</Text>
          {issues.map((issue) => (
            <IssueRow key={issue.id} issue={issue} evidence={evidence} timeZone={timeZone} />
          ))}
        </Card>
      )}
      {others.length > 0 && (
        <Card>
          <Text variant="heading">{t('media.title')}</Text>
          <EvidenceRows items={others} timeZone={timeZone} />
        </Card>
      )}
    </>
  );
}
