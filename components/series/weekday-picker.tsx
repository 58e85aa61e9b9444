import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/utils/use-format';
import { WEEKDAYS } from '@/utils/weeks';

import { Row } from '../layout';
import { Text } from '../text';
import { radius, size, space, themed } from '../theme';
import { Touchable } from '../touchable';

interface WeekdayPickerProps {
  value?: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value = [], onChange }: WeekdayPickerProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.week}>
      {WEEKDAYS.map((weekday) => {
        const chosen = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={chosen}
            aria-label={format.weekdayName(weekday, 'long')}
            onPress={() =>
              onChange(chosen ? value.filter((other) => other !== weekday) : [...value, weekday])
            }
            style={styles.target}
          >
            <View style={[styles.day, chosen && styles.chosen]}>
              <Text
                variant="caption"
                weight="semibold"
                tone={chosen ? 'onSolid' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {format.capitalise(format.weekdayName(weekday))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    week: { width: '100%', minWidth: WEEKDAYS.length * size.target, alignSelf: 'center' },
    target: { flex: 1, paddingHorizontal: space.xxs },
    day: {
      minHeight: size.target,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: color.fill,
    },
    chosen: { backgroundColor: color.primary },
  }),
);
