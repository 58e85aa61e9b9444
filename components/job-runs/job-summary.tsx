import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { givesEntryCode, restockCounters } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';
import { useWaitingActions } from '@/store/job-queue/hooks';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Button } from '../button';
import { Callout } from '../callout';
import { Card } from '../card';
import { Fact } from '../fact';
import { Illustration } from '../illustrations/illustration';
import { PICTURES } from '../illustrations/pictures';
import { Divider, Stack } from '../layout';
import { Page } from '../page';
import { Text } from '../text';
import { CheckInFact } from './check-in-fact';
import { EntryCode } from './entry-code';
import { counts, useEvidence } from './evidence';
import { JobExtras } from './job-extras';
import { JobFigures } from './job-figures';
import { RefusedWork } from './refused-work';
import { RestockLines } from './restock-lines';
import { SendingLine } from './sending-state';

function Outcome({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsent = useWaitingActions(({ cleaningId, work }) => cleaningId === job.id && work.type === 'finish');
  const told = job.organiser ? 'told' : 'saved';
  const news = unsent.length > 0 ? 'waiting' : told;
  return (
    <Stack gap="xs" align="center">
      <Illustration drawing={job.incomplete ? PICTURES.checklist : PICTURES.done} width={150} />
      <Text variant="title" center>
        {t(job.incomplete ? 'jobRuns.summary.closed' : 'jobRuns.summary.title')}
      </Text>
      <Text tone="muted" center>
        {t(`jobRuns.summary.${job.incomplete ? 'closedWhy' : news}`)}
      </Text>
      {job.ownClient && news !== 'waiting' && (
        <Button
          variant="link"
          label={t('cleanings.detail.openReport')}
          onPress={() => navigation.navigate('Report', { cleaningId: job.id })}
        />
      )}
    </Stack>
  );
}

/** A finished job: what it came to, and whether all of it has reached the organiser. */
export function JobSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const evidence = useEvidence(job).filter(counts);
  const { timeZone } = job.property;
  const restocks = restockCounters(job).filter(({ recorded }) => recorded);
  const leave = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'));

  return (
    <Page footer={<Button label={t('common.done')} onPress={leave} />}>
      <Outcome job={job} />
      <SendingLine cleaningId={job.id} />
      <RefusedWork cleaningId={job.id} />
      {job.hasAddendum && (
        <Callout tone="primary" icon="attach-outline">
          {t('jobRuns.late.kept')}
        </Callout>
      )}
      <Card>
        <JobFigures job={job} total={job.checklist.tasks.length} />
        <Divider />
        <CheckInFact job={job} timeZone={timeZone} />
        {job.finishedAt && (
          <Fact
            icon="flag-outline"
            label={t('jobRuns.summary.ended', {
              time: format.relativeDayTime(job.finishedAt, now, timeZone),
            })}
          />
        )}
        {givesEntryCode(job, now) && <EntryCode job={job} />}
      </Card>
      {restocks.length > 0 && (
        <Card>
          <Text variant="heading">{t('jobRuns.restock.title')}</Text>
          <RestockLines restocks={restocks} />
        </Card>
      )}
      <JobExtras issues={job.issues} evidence={evidence} timeZone={timeZone} />
    </Page>
  );
}
