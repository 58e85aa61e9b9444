import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseJob, useJobProgress } from '@/api/job-runs';
import { allows } from '@/contract/cleanings/commands';
import type { JobProgress as Progress } from '@/contract/job-runs/shapes';
import { mediaSubject } from '@/locales/report-words';

import { Button } from '../button';
import { Callout } from '../callout';
import { confirm } from '../confirm';
import { Stack } from '../layout';
import { Gallery } from '../media/gallery';
import { Section } from '../section';
import { AddendumSection } from './addendum-section';
import { CheckInFact } from './check-in-fact';
import { OrganiserIssues } from './organiser-issues';
import { TaskProgress } from './task-progress';

function LiveSection({ job }: { job: Progress }): ReactElement {
  const { t } = useTranslation();
  const closeJob = useCloseJob();
  const { tasks, media, timeZone } = job;

  async function close(): Promise<void> {
    const agreed = await confirm({
      title: t('jobRuns.close.question'),
      message: t('jobRuns.close.consequence'),
      confirmLabel: t('jobRuns.close.confirm'),
      danger: true,
    });
    if (agreed) closeJob.mutate({ params: { cleaningId: job.id } });
  }

  return (
    <Section title={t('jobRuns.progress')}>
      <Stack gap="sm">
        <TaskProgress job={job} total={tasks.length} />
        <CheckInFact job={job} timeZone={timeZone} />
      </Stack>
      <Gallery media={media} timeZone={timeZone} titleOf={(item) => mediaSubject(t, job, item)} />
      <Button
        variant="dangerLink"
        label={t('jobRuns.close.action')}
        loading={closeJob.isPending}
        onPress={close}
      />
    </Section>
  );
}

function FollowUpSection({ job: { propertyId, doneTaskIds, tasks } }: { job: Progress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section>
      <Callout tone="amber" icon="alert-circle-outline" title={t('jobRuns.close.incomplete')}>
        {t('jobRuns.tasks.progress', { done: doneTaskIds.length, count: tasks.length })}
      </Callout>
      <Button
        variant="tinted"
        icon="add"
        label={t('jobRuns.close.followUp')}
        onPress={() => navigation.navigate('NewCleaning', { propertyId })}
      />
    </Section>
  );
}

/** For an organiser: how a job is going, its issues, and work that arrived late. Nothing shows without any. */
export function JobProgress({ cleaningId }: { cleaningId: string }): ReactElement | null {
  const { t } = useTranslation();
  const job = useJobProgress({ params: { cleaningId } }).data;
  if (!job) return null;
  const { issues, media, timeZone } = job;

  return (
    <>
      {job.incomplete && <FollowUpSection job={job} />}
      {issues.length > 0 && (
        <Section title={t('jobRuns.issues.title')}>
          <OrganiserIssues cleaningId={cleaningId} issues={issues} media={media} timeZone={timeZone} />
        </Section>
      )}
      {allows(job, 'close') && <LiveSection job={job} />}
      {job.addenda.map((addendum) => (
        <AddendumSection
          key={addendum.cleaner.id}
          cleaningId={cleaningId}
          addendum={addendum}
          timeZone={timeZone}
        />
      ))}
    </>
  );
}
