import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BEST_SCORE, type Job } from '@/contract/job-runs/shapes';
import { queueWork } from '@/store/job-queue/queue';

import { Row, Stack } from '../layout';
import { SegmentedSwitch } from '../segmented-switch';
import { Text } from '../text';

const SCORES = Array.from({ length: BEST_SCORE }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** The condition of the place as the cleaner found it, from 1 to 5. */
export function ScorePicker({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="heading">{t('jobRuns.score.question')}</Text>
      <SegmentedSwitch
        label={t('jobRuns.actions.score')}
        options={SCORES}
        value={job.score ?? 0}
        onChange={(score) => queueWork(job.id, { type: 'score', score })}
      />
      <Row justify="space-between">
        <Text variant="caption" tone="muted">
          {t('jobRuns.score.worst')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('jobRuns.score.best')}
        </Text>
      </Row>
    </Stack>
  );
}
