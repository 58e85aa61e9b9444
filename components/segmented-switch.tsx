import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { radius, size, space, themed } from './theme';
import { Touchable } from './touchable';

interface SegmentedSwitchProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** What is being chosen, for screen readers. */
  label?: string;
}

export function SegmentedSwitch<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SegmentedSwitchProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="small" weight="semibold" tone={chosen ? 'onSolid' : 'secondary'} center>
                {option.label}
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
    target: { flex: 1, minHeight: size.target, paddingVertical: space.xs },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: space.xs,
      borderRadius: radius.small,
      backgroundColor: color.fill,
    },
    chosen: { backgroundColor: color.primary },
  }),
);
