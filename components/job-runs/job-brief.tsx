import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { allows } from '@/contract/cleanings/commands';
import type { Job } from '@/contract/job-runs/shapes';
import { localDay } from '@/contract/time';
import { locate } from '@/device/location';
import { queueWork } from '@/store/job-queue/queue';
import { useNow } from '@/utils/use-now';

import { Button } from '../button';
import { Callout } from '../callout';
import { Card } from '../card';
import { useMessageAction } from '../chat/use-message-action';
import { WhenSection } from '../cleanings/when-section';
import { Page } from '../page';
import { Section } from '../section';
import { StatusStrip } from '../status';
import { Text } from '../text';
import { DueTasks } from './due-tasks';
import { EntryCode } from './entry-code';
import { JobFacts } from './job-facts';
import { RefusedWork } from './refused-work';

function NextAction({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = localDay(useNow(), job.property.timeZone);
  const [locating, setLocating] = useState(false);

  async function checkIn(): Promise<void> {
    setLocating(true);
    const { position } = await locate();
    queueWork(job.id, { type: 'checkIn', position, checklist: job.checklist });
    setLocating(false);
  }

  if (!allows(job, 'checkIn')) {
    return (
      <Button
        label={t('jobRuns.brief.openOffer')}
        onPress={() => navigation.navigate('JobOffer', { cleaningId: job.id }, { pop: true })}
      />
    );
  }
  const hint = job.day === today ? 'usesLocation' : job.day > today ? 'opensOnTheDay' : 'dayPassed';
  return (
    <>
      <Button
        icon="location"
        label={t(locating ? 'jobRuns.checkIn.locating' : 'jobRuns.checkIn.action')}
        loading={locating}
        disabled={job.day !== today}
        onPress={checkIn}
      />
      <Text variant="caption" tone="muted" center>
        {t(`jobRuns.checkIn.${hint}`)}
      </Text>
    </>
  );
}

/** A job that has not started: when and where it is, how to get in, and what there is to do. */
export function JobBrief({ job, onRefresh }: { job: Job; onRefresh: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const message = useMessageAction(job);
  const cancelled = job.status === 'cancelled';

  return (
    <Page
      layout="sections"
      strip={<StatusStrip status={job.status} />}
      footer={!cancelled && <NextAction job={job} />}
      onRefresh={onRefresh}
    >
      <WhenSection cleaning={job} subtitle={job.ownClient ? t('cleanings.ownClient') : job.organisation.name}>
        {cancelled && <Callout icon="close-circle-outline">{t('jobRuns.brief.cancelled')}</Callout>}
        {job.hasAddendum && (
          <Callout tone="primary" icon="attach-outline">
            {t('jobRuns.late.kept')}
          </Callout>
        )}
        <RefusedWork cleaningId={job.id} />
        {job.entryCodeSetAt && !cancelled && (
          <Card>
            <EntryCode job={job} />
          </Card>
        )}
      </WhenSection>
      <Section>
        <JobFacts job={job} message={message} />
      </Section>
      {!cancelled && <DueTasks tasks={job.checklist.tasks} />}
    </Page>
  );
}
