import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCalendarMonth } from '@/api/calendars';
import { shiftMonth } from '@/contract/calendars/months';
import type { Calendar, CalendarMonth } from '@/contract/calendars/shapes';
import { useFormat } from '@/utils/use-format';
import { WEEKDAYS, weeksOfMonth } from '@/utils/weeks';

import { Card } from '../card';
import { ErrorNote } from '../error-note';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Spinner } from '../spinner';
import { Text } from '../text';
import { space, type Tone, useTheme } from '../theme';
import { DaySheet } from './day-sheet';
import { calendarTone } from './looks';
import { onDay } from './month-layout';
import { WeekRow } from './week-row';

interface MonthCardProps {
  propertyId: string;
  calendars: Calendar[];
  today: string;
}

const NOTHING: CalendarMonth = { entries: [], cleanings: [] };

function Key({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { tones } = useTheme();
  return (
    <Row gap="xs">
      {tone === 'amber' ? (
        <Icon name="sparkles" size={13} tone={tone} />
      ) : (
        <Icon name="ellipse" size={13} color={tones[tone].solid} />
      )}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** A month of stays, blocks and cleanings. A tap on a day opens what is on it. */
export function MonthCard({ propertyId, calendars, today }: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(today.slice(0, 7));
  const [openDay, setOpenDay] = useState<string>();
  const query = useCalendarMonth({ params: { propertyId }, query: { month } });
  const contents = query.data ?? NOTHING;
  const thisYear = month.slice(0, 4) === today.slice(0, 4);

  return (
    <Card>
      <Row gap="none" style={styles.header}>
        <Text variant="heading" grow aria-live="polite">
          {format.capitalise(thisYear ? format.month(month) : format.monthYear(month))}
        </Text>
        {query.isLoading && <Spinner />}
        <IconButton
          icon="chevron-back"
          label={t('schedules.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('schedules.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <View>
        <Row gap="none" aria-hidden>
          {WEEKDAYS.map((weekday) => (
            <Text key={weekday} variant="caption" tone="muted" center grow>
              {format.weekdayName(weekday, 'narrow').toUpperCase()}
            </Text>
          ))}
        </Row>
        {weeksOfMonth(month).map((days) => (
          <WeekRow key={days[0]} {...{ days, month, contents, calendars, today }} onPressDay={setOpenDay} />
        ))}
      </View>
      {!query.data && <ErrorNote error={query.error} />}
      <Row wrap style={styles.legend}>
        {calendars.map(({ id, name }) => (
          <Key key={id} label={name} tone={calendarTone(calendars, id)} />
        ))}
        <Key label={t('calendars.month.blocked')} tone="neutral" />
        <Key label={t('calendars.month.cleaning')} tone="amber" />
      </Row>
      {openDay && (
        <DaySheet
          day={openDay}
          {...onDay(contents, openDay)}
          calendars={calendars}
          today={today}
          onClose={() => setOpenDay(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -space.sm, marginRight: -space.md },
  legend: { rowGap: space.xs },
});
