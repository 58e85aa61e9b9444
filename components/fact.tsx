import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import type { Ink } from './theme';

interface FactProps {
  icon: IconName;
  label: string;
  tone?: Ink;
  /** What the icon means, where the label is only a number. */
  iconLabel?: string;
}

/** A small icon and a few words, as at the foot of a card: "Same day", "Weekly". */
export function Fact({ icon, label, tone = 'secondary', iconLabel }: FactProps): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={15} tone={tone} label={iconLabel} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
});
