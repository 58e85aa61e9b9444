import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/utils/use-format';

import { Row } from '../layout';
import { Text } from '../text';
import { radius, size, space, themed } from '../theme';
import { Touchable } from '../touchable';

interface DayCellProps {
  day: string;
  onPress: (day: string) => void;
  role: 'radio' | 'checkbox';
  chosen: boolean;
  isToday: boolean;
  withWeekday?: boolean;
  /** How much is on that day. It shows as up to three dots. */
  count?: number;
  /** What the dots mean, for screen readers. */
  detail?: string;
  disabled?: boolean;
}

const MAX_DOTS = 3;
const DOT = 5;

export function DayCell({
  day,
  onPress,
  chosen,
  isToday,
  withWeekday,
  count = 0,
  detail,
  ...rest
}: DayCellProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[format.longDay(day), detail].filter(Boolean).join(', ')}
      aria-checked={chosen}
      onPress={() => onPress(day)}
      style={[styles.cell, isToday && styles.today, chosen && styles.chosen]}
      {...rest}
    >
      {withWeekday && (
        <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {format.capitalise(format.weekday(day))}
        </Text>
      )}
      <Text
        variant="lead"
        weight="semibold"
        tone={chosen || isToday ? 'link' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {Number(day.slice(8))}
      </Text>
      <Row style={styles.dots}>
        {Array.from({ length: Math.min(count, MAX_DOTS) }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = themed(({ color, tones }) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      minHeight: size.target,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: space.xs,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    today: { borderColor: color.line },
    chosen: { borderColor: color.link, backgroundColor: tones.primary.soft },
    dots: { height: DOT, gap: 3, marginVertical: space.xxs },
    dot: { width: DOT, height: DOT, borderRadius: radius.round, backgroundColor: color.link },
  }),
);
