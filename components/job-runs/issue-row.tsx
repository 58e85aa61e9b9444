import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Issue } from '@/contract/job-runs/shapes';
import { dotted } from '@/locales/common-words';

import { Stack } from '../layout';
import { ListRow } from '../list-row';
import type { Evidence } from './evidence';
import { EvidenceRows } from './evidence-row';

const LOOKS = {
  low: { icon: 'cube-outline', tone: 'amber' },
  broken: { icon: 'construct-outline', tone: 'red' },
  resolved: { icon: 'checkmark', tone: 'green' },
} as const;

interface IssueRowProps {
  issue: Issue;
  /** Where to look for its photo. */
  evidence: readonly Evidence[];
  timeZone: string;
  /** Under it: the way to resolve it. */
  children?: ReactNode;
}

export function IssueRow({ issue, evidence, timeZone, children }: IssueRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, note, resolved, mediaId } = issue;
  const state = dotted(t(`jobRuns.issues.kind.${kind}`), resolved && t('jobRuns.issues.resolved'));
  return (
    <Stack gap="xs">
      <ListRow {...LOOKS[resolved ? 'resolved' : kind]} title={note} subtitle={state} />
      <EvidenceRows items={evidence.filter(({ id }) => id === mediaId)} timeZone={timeZone} />
      {children}
    </Stack>
  );
}
