import { memo, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/errors';
import { useJob } from '@/api/job-runs';
import { JobBrief } from '@/components/job-runs/job-brief';
import { JobMenu } from '@/components/job-runs/job-menu';
import { JobSummary } from '@/components/job-runs/job-summary';
import { JobWork } from '@/components/job-runs/job-work';
import { LostJob } from '@/components/job-runs/lost-job';
import { UnsavedStrip } from '@/components/job-runs/sending-state';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { Job } from '@/contract/job-runs/shapes';
import { eraseCopy } from '@/store/entry-code-copies';
import { useWithUnsent } from '@/store/job-queue/hooks';

import type { ScreenProps } from '../navigation/routes';

interface JobViewProps extends Pick<ReturnType<typeof useJob>, 'error' | 'fetchStatus' | 'refetch'> {
  cleaningId: string;
  job: Job | undefined;
}

const JobView = memo(function JobView({ cleaningId, job, ...query }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const lost = hasStatus(query.error, 403, 404);
  const cancelled = job?.status === 'cancelled';

  useEffect(() => {
    if (lost || cancelled) void eraseCopy(cleaningId);
  }, [lost, cancelled, cleaningId]);

  function stageOf(shown: Job): ReactElement {
    if (shown.status === 'in_progress') return <JobWork job={shown} />;
    return shown.status === 'done' ? (
      <JobSummary job={shown} />
    ) : (
      <JobBrief job={shown} onRefresh={query.refetch} />
    );
  }

  return (
    <Screen
      title={job?.checkIn ? job.property.name : t('shell.titles.jobRun')}
      action={job && <JobMenu job={job} />}
      strip={<UnsavedStrip />}
      layout="fill"
    >
      {lost ? (
        <LostJob cleaningId={cleaningId} />
      ) : (
        <QueryState query={{ ...query, data: job }}>{stageOf}</QueryState>
      )}
    </Screen>
  );
});

function OneJob({ cleaningId }: { cleaningId: string }): ReactElement {
  const { data, error, fetchStatus, refetch } = useJob({ params: { cleaningId } });
  const job = useWithUnsent(data);
  return (
    <JobView
      cleaningId={cleaningId}
      job={job}
      error={data ? null : error}
      fetchStatus={fetchStatus}
      refetch={refetch}
    />
  );
}

export function JobRunScreen({ route: { params } }: ScreenProps<'JobRun'>): ReactElement {
  // A link can open another job on this same screen, and nothing of the last may carry over.
  return <OneJob key={params.cleaningId} cleaningId={params.cleaningId} />;
}
