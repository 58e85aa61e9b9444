import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/errors';
import { useJob } from '@/api/job-runs';
import { JobBrief } from '@/components/job-runs/job-brief';
import { JobMenu } from '@/components/job-runs/job-menu';
import { JobSummary } from '@/components/job-runs/job-summary';
import { JobWork } from '@/components/job-runs/job-work';
import { LostJob } from '@/components/job-runs/lost-job';
import { SafetyStrip } from '@/components/job-runs/sending-state';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { Job } from '@/contract/job-runs/shapes';
import { eraseCopy } from '@/store/entry-code-copies';
import { useWithUnsent } from '@/store/job-queue/hooks';

import type { ScreenProps } from '../navigation/routes';

export function JobRunScreen({ route }: ScreenProps<'JobRun'>): ReactElement {
  const { t } = useTranslation();
  const { cleaningId } = route.params;
  const { data, error, fetchStatus, refetch } = useJob({ params: { cleaningId } });
  const job = useWithUnsent(data);
  const lost = hasStatus(error, 403, 404);
  const cancelled = data?.status === 'cancelled';

  useEffect(() => {
    if (lost || cancelled) void eraseCopy(cleaningId);
  }, [lost, cancelled, cleaningId]);

  function stageOf(shown: Job): ReactElement {
    if (shown.status === 'in_progress') return <JobWork key={shown.id} job={shown} />;
    return shown.status === 'done' ? (
      <JobSummary job={shown} />
    ) : (
      <JobBrief job={shown} onRefresh={refetch} />
    );
  }

  return (
    <Screen
      title={job?.checkIn ? job.property.name : t('shell.titles.jobRun')}
      action={job && <JobMenu job={job} />}
      strip={<SafetyStrip />}
      layout="fill"
    >
      {lost ? (
        <LostJob cleaningId={cleaningId} />
      ) : (
        <QueryState query={{ data: job, error, fetchStatus, refetch }}>{stageOf}</QueryState>
      )}
    </Screen>
  );
}
