import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Calendar, CalendarMonth } from '@/contract/calendars/shapes';
import { useFormat } from '@/utils/use-format';

import { Icon } from '../icon';
import { Text } from '../text';
import { radius, size, themed, type Tone, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { entryTitle, entryTone } from './looks';
import { type Bar, barsOf, onDay } from './month-layout';

interface Shown {
  contents: CalendarMonth;
  calendars: Calendar[];
  today: string;
  onPressDay: (day: string) => void;
}

const BAR_TOP = 31;
const BAR_HEIGHT = 8;
const LANE_HEIGHT = 10;

function Day({ day, contents, calendars, today, onPressDay }: Shown & { day: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { entries, cleanings } = onDay(contents, day);
  const happenings = [
    ...entries.map((entry) => entryTitle(t, calendars, entry)),
    ...cleanings.map(({ time }) => t('calendars.month.cleaningAt', { time })),
  ];
  const isToday = day === today;
  const face = (
    <View style={[styles.number, isToday && styles.today]}>
      <Text
        variant="small"
        weight={isToday ? 'bold' : 'medium'}
        tone={isToday ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {Number(day.slice(-2))}
      </Text>
      {cleanings.length > 0 && (
        <View style={styles.sparkle}>
          <Icon name="sparkles" size={12} tone="amber" />
        </View>
      )}
    </View>
  );

  if (happenings.length === 0) return <View style={styles.day}>{face}</View>;
  return (
    <Touchable
      aria-label={[format.longDay(day), ...happenings].join(', ')}
      onPress={() => onPressDay(day)}
      style={styles.day}
    >
      {face}
    </Touchable>
  );
}

function Stripe({ bar: { from, to, lane }, tone }: { bar: Bar; tone: Tone }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor,
          top: BAR_TOP + lane * LANE_HEIGHT,
          left: `${(from / 7) * 100}%`,
          right: `${100 - (to / 7) * 100}%`,
        },
        !Number.isInteger(from) && styles.barStart,
        !Number.isInteger(to) && styles.barEnd,
        tone === 'neutral' && styles.faint,
      ]}
    />
  );
}

export function WeekRow({ days, month, ...shown }: Shown & { days: string[]; month: string }): ReactElement {
  const styles = useStyles();
  const bars = barsOf(days, month, shown.contents.entries);
  const extraLanes = Math.max(0, ...bars.map(({ lane }) => lane));
  return (
    <View style={[styles.week, { height: size.target + extraLanes * LANE_HEIGHT }]}>
      {bars.map((bar) => (
        <Stripe key={bar.entry.id} bar={bar} tone={entryTone(shown.calendars, bar.entry)} />
      ))}
      {days.map((day) =>
        day.startsWith(month) ? (
          <Day key={day} day={day} {...shown} />
        ) : (
          <View key={day} style={styles.day} />
        ),
      )}
    </View>
  );
}

const useStyles = themed(({ tones }) =>
  StyleSheet.create({
    week: { flexDirection: 'row' },
    day: { flex: 1, alignItems: 'center', paddingTop: 3 },
    number: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
    today: { borderRadius: radius.round, backgroundColor: tones.primary.tint },
    sparkle: { position: 'absolute', top: -2, right: -9 },
    bar: { position: 'absolute', height: BAR_HEIGHT, pointerEvents: 'none' },
    barStart: { marginLeft: 3, borderTopLeftRadius: BAR_HEIGHT / 2, borderBottomLeftRadius: BAR_HEIGHT / 2 },
    barEnd: { marginRight: 3, borderTopRightRadius: BAR_HEIGHT / 2, borderBottomRightRadius: BAR_HEIGHT / 2 },
    faint: { opacity: 0.65 },
  }),
);
