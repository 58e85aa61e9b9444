import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '@/contract/job-runs/shapes';

import { Button } from '../button';
import { Columns, Stack } from '../layout';
import { CameraButtons } from './camera-buttons';
import type { Evidence } from './evidence';
import { JobExtras } from './job-extras';

export type JobSheet = 'restock' | 'issue';

export const belongsToNoStep = ({ step }: Evidence): boolean => step === 'extra' || step === 'issue';

interface JobToolsProps {
  cleaningId: string;
  timeZone: string;
  issues: Job['issues'];
  evidence: readonly Evidence[];
  /** Off where the step has its own way to the same thing. */
  restock: boolean;
  camera: boolean;
  onOpen: (sheet: JobSheet) => void;
}

/** What can be done at any step, and what has come of it. */
export const JobTools = memo(function JobTools({
  cleaningId,
  timeZone,
  issues,
  evidence,
  restock,
  camera,
  onOpen,
}: JobToolsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Stack gap="sm">
        <Columns>
          {restock && (
            <Button
              compact
              variant="outline"
              icon="cube-outline"
              label={t('jobRuns.actions.restock')}
              onPress={() => onOpen('restock')}
            />
          )}
          <Button
            compact
            variant="outline"
            icon="warning-outline"
            label={t('jobRuns.issues.report')}
            onPress={() => onOpen('issue')}
          />
        </Columns>
        {camera && <CameraButtons cleaningId={cleaningId} step="extra" variant="outline" />}
      </Stack>
      <JobExtras issues={issues} evidence={evidence.filter(belongsToNoStep)} timeZone={timeZone} />
    </>
  );
});
