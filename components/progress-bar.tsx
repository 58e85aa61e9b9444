import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useTheme } from './theme';

interface ProgressBarProps {
  value: number;
  max?: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, max = 1, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const { color, tones } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(1, value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: color.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round },
});
