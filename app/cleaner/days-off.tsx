import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDaysOff, useSetDaysOff } from '@/api/schedules';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { JobCard } from '@/components/cleanings/job-card';
import { Fact } from '@/components/fact';
import { Row } from '@/components/layout';
import { QueryState } from '@/components/query-state';
import { DayCell } from '@/components/schedules/day-cell';
import { MonthGrid } from '@/components/schedules/month-grid';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { DaysOff } from '@/contract/schedules/shapes';
import { useToday } from '@/utils/use-today';

import type { ScreenProps } from '../navigation/routes';

export function DaysOffScreen({ navigation }: ScreenProps<'DaysOff'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useDaysOff();
  return (
    <Screen title={t('schedules.daysOff.title')}>
      <QueryState query={query}>
        {({ conflicts, ...days }) => (
          <>
            <Text tone="secondary">{t('schedules.daysOff.hint')}</Text>
            <Card>
              <MonthGrid opensOn={today} renderDay={(day) => <DayOff day={day} today={today} {...days} />} />
              <Row gap="lg" wrap>
                <Fact icon="square-outline" tone="link" label={t('schedules.daysOff.one')} />
                <Fact icon="ellipse" tone="link" label={t('schedules.daysOff.hasJob')} />
              </Row>
            </Card>
            {conflicts.length > 0 && (
              <Callout role="status" tone="amber" icon="warning-outline">
                {t('schedules.daysOff.conflicts', { count: conflicts.length })}
              </Callout>
            )}
            {conflicts.map((job) => (
              <JobCard
                key={job.id}
                showDay
                job={job}
                onPress={() =>
                  navigation.navigate(job.ownClient ? 'Cleaning' : 'JobOffer', { cleaningId: job.id })
                }
              />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** A tap shows at once, and is taken back if it cannot be saved. */
function DayOff({
  day,
  today,
  daysOff,
  jobDays,
}: Omit<DaysOff, 'conflicts'> & { day: string; today: string }): ReactElement {
  const { t } = useTranslation();
  const save = useSetDaysOff();
  const off = save.isPending ? save.variables.body.off : daysOff.includes(day);
  const hasJob = jobDays.includes(day);
  return (
    <DayCell
      day={day}
      role="checkbox"
      chosen={off}
      isToday={day === today}
      count={hasJob ? 1 : 0}
      detail={hasJob ? t('schedules.daysOff.hasJob') : undefined}
      disabled={day < today}
      onPress={() => save.mutate({ body: { days: [day], off: !off } })}
    />
  );
}
