import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/utils/use-format';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { space } from './theme';

export interface StepperRange {
  min?: number;
  max?: number;
  step?: number;
  /** How the value reads, where it is not a plain number. */
  display?: (value: number) => string;
}

interface StepperProps extends StepperRange {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  display,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // Rounded, so that steps of 0.1 do not drift.
  const move = (by: number): void => onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(3)))));
  return (
    <Row gap="xs">
      <IconButton
        variant="filled"
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text variant="lead" weight="semibold" aria-live="polite" center style={styles.value}>
        {(display ?? format.number)(value)}
      </Text>
      <IconButton
        variant="filled"
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32, paddingHorizontal: space.xs, fontVariant: ['tabular-nums'] },
});
