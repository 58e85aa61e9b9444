import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { space, type Tone, useTheme } from './theme';

interface StripProps {
  label: string;
  icon: IconName;
  /** `slate` is the dark band that says there is no signal. */
  tone: Tone | 'slate';
}

/** A band across the screen, under its header. */
export function Strip({ label, icon, tone }: StripProps): ReactElement {
  const { color, tones } = useTheme();
  const ink = tone === 'slate' ? 'onSolid' : tone;
  const backgroundColor = tone === 'slate' ? color.slate : tones[tone].tint;
  return (
    <Row role="status" justify="center" style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={18} tone={ink} />
      <Text variant="small" weight="semibold" tone={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
