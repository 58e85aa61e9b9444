import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { JobCard } from '../cleanings/job-card';

interface MyJobCardProps {
  job: CleaningSummary;
  showDay?: boolean;
  clash?: boolean;
}

/** Opens the offer until it is agreed, and the job itself from then on. */
export const MyJobCard = memo(function MyJobCard({ job, ...card }: MyJobCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agreed = job.status !== 'pending' && job.status !== 'proposed';
  const open = (): void => navigation.navigate(agreed ? 'JobRun' : 'JobOffer', { cleaningId: job.id });
  const footer = job.status === 'in_progress' && (
    <Button compact icon="play" label={t('schedules.today.continue')} onPress={open} />
  );
  return <JobCard job={job} onPress={open} footer={footer} {...card} />;
});
