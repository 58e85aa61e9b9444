import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCalendarMonth } from '@/api/calendars';
import type { Calendar, CalendarMonth } from '@/contract/calendars/shapes';
import { monthOf } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { weeksOfMonth } from '@/utils/weeks';

import { Card } from '../card';
import { ErrorNote } from '../error-note';
import { Icon } from '../icon';
import { Row } from '../layout';
import { MonthHeading, WeekdayInitials } from '../month-heading';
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
  const [month, setMonth] = useState(monthOf(today));
  const [openDay, setOpenDay] = useState<string>();
  const query = useCalendarMonth({ params: { propertyId }, query: { month } });
  const contents = query.data ?? NOTHING;
  const thisYear = month.slice(0, 4) === today.slice(0, 4);

  return (
    <Card>
      <MonthHeading
        month={month}
        title={thisYear ? format.month(month) : format.monthYear(month)}
        onChange={setMonth}
        style={styles.header}
      >
        {query.isLoading && <Spinner />}
      </MonthHeading>
      <View>
        <WeekdayInitials gap="none" />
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
