import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Addendum, BEST_SCORE } from '@/contract/job-runs/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';
import { dotted, nameOf } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Callout } from '../callout';
import { Fact } from '../fact';
import { InfoRow } from '../info-row';
import { Stack } from '../layout';
import { Gallery } from '../media/gallery';
import { Section } from '../section';
import { Text } from '../text';
import { OrganiserIssues } from './organiser-issues';
import { RestockLines } from './restock-lines';

interface AddendumSectionProps {
  cleaningId: string;
  addendum: Addendum;
  timeZone: string;
}

/** One person's work that arrived after the job could no longer take it. */
export function AddendumSection({ cleaningId, addendum, timeZone }: AddendumSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cleaner, receivedAt, checkInAt, finishedAt, score, doneTasks, restocks, issues, media } = addendum;
  const when = (moment: string): string => format.dayTime(moment, timeZone);

  return (
    <Section title={t('jobRuns.late.title', { name: nameOf(t, cleaner) })}>
      <Callout icon="attach-outline">{t('jobRuns.late.why', { time: when(receivedAt) })}</Callout>
      {checkInAt && (
        <InfoRow icon="location-outline" caption={t('jobRuns.actions.checkIn')} value={when(checkInAt)} />
      )}
      {finishedAt && (
        <InfoRow icon="flag-outline" caption={t('jobRuns.actions.finish')} value={when(finishedAt)} />
      )}
      {score !== null && (
        <InfoRow icon="star-outline" caption={t('jobRuns.actions.score')} value={`${score}/${BEST_SCORE}`} />
      )}
      <OrganiserIssues cleaningId={cleaningId} issues={issues} media={media} timeZone={timeZone} />
      <Gallery media={media} timeZone={timeZone} />
      {doneTasks.length > 0 && (
        <Stack gap="xs">
          <Text variant="strong">{t('jobRuns.late.tasks')}</Text>
          {doneTasks.map(({ id, room, title }) => (
            <Fact key={id} icon="checkmark" label={dotted(roomName(t, room), taskTitle(t, title))} />
          ))}
        </Stack>
      )}
      {restocks.length > 0 && (
        <Stack gap="xs">
          <Text variant="strong">{t('jobRuns.late.restocks')}</Text>
          <RestockLines restocks={restocks} />
        </Stack>
      )}
    </Section>
  );
}
