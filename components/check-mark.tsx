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
  const { solid } = tones[tone];
  return (
    <View
      style={[
        styles.mark,
        square && styles.square,
        checked ? { backgroundColor: solid, borderColor: solid } : { borderColor: color.muted },
      ]}
    >
      {/* Always there, so that a tick changes only colours and a long list needs no new layout. */}
      <Icon name="checkmark-sharp" size={16} color={checked ? color.onSolid : 'transparent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: 6 },
});
