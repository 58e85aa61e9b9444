import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    // The outer row keeps the pill as narrow as its words inside a column.
    <Row style={styles.holder}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="tiny" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { flexShrink: 1 },
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.control },
});
