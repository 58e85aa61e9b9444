import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { space, type Tone, useTheme } from './theme';

interface StripProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A band across the screen, under its header. */
export function Strip({ label, icon, tone }: StripProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row role="status" justify="center" style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="small" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
