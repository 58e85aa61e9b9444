import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobRecord } from '@/contract/job-runs/shapes';
import { MINUTE } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';
import { Fact } from '../fact';
import { Row } from '../layout';
import { ProgressBar } from '../progress-bar';
import { Text } from '../text';

const PLACE_WORDS = { on_site: 'onSite', off_site: 'offSite', no_location: 'noLocation' } as const;

/** From check-in to the finish, or to now. */
export function useTimeSpent({ checkIn, finishedAt }: JobRecord): string {
  const now = useNow();
  const milliseconds = new Date(finishedAt ?? now).getTime() - new Date(checkIn?.at ?? now).getTime();
  return useFormat().duration(Math.max(0, milliseconds) / MINUTE);
}

/** "14 of 26 tasks", the time spent, and a bar. */
export function TaskProgress({ job, total }: { job: JobRecord; total: number }): ReactElement {
  const { t } = useTranslation();
  const spent = useTimeSpent(job);
  const done = job.doneTaskIds.length;
  const label = t('jobRuns.tasks.progress', { done, count: total });
  return (
    <>
      <Row justify="space-between">
        <Text variant="strong">{label}</Text>
        <Fact icon="time-outline" iconLabel={t('jobRuns.summary.duration')} label={spent} />
      </Row>
      <ProgressBar value={done} max={total} label={label} />
    </>
  );
}

interface CheckInFactProps {
  job: JobRecord;
  timeZone: string;
}

/** When the cleaner checked in and, once the server has measured it, where. */
export function CheckInFact({ job: { checkIn }, timeZone }: CheckInFactProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!checkIn) return null;
  const { at, place, distanceM } = checkIn;
  const values = { time: format.time(at, timeZone), distance: format.distance(distanceM ?? 0) };
  const wording = place === null || place === 'unconfirmed' ? 'plain' : PLACE_WORDS[place];
  return (
    <Fact
      icon="location-outline"
      tone={place === 'off_site' || place === 'no_location' ? 'amber' : 'secondary'}
      label={t(`jobRuns.checkIn.${wording}`, values)}
    />
  );
}
