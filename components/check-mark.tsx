import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { radius, type Tone, useTheme } from './theme';

interface CheckMarkProps {
  checked: boolean;
  tone?: Tone;
  /** Where several can be chosen. */
  square?: boolean;
}

/** The ring or box that fills with a tick. Its row or card carries the role. */
export function CheckMark({ checked, tone = 'primary', square }: CheckMarkProps): ReactElement {
  const { color, tones } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        square && styles.square,
        checked ? { backgroundColor: tones[tone].solid } : { borderWidth: 1.5, borderColor: color.muted },
      ]}
    >
      {checked && <Icon name="checkmark-sharp" size={16} tone="onSolid" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: 6 },
});
