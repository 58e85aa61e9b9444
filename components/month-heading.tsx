import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { shiftMonth } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { WEEKDAYS } from '@/utils/weeks';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import type { Space } from './theme';

interface MonthHeadingProps {
  month: string;
  title: string;
  onChange: (month: string) => void;
  /** Between the title and the arrows. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function MonthHeading({ month, title, onChange, children, style }: MonthHeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="none" style={style}>
      <Text variant="heading" aria-live="polite" grow>
        {format.capitalise(title)}
      </Text>
      {children}
      <IconButton
        icon="chevron-back"
        label={t('schedules.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t('schedules.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}

/** `gap` is that between the days below. */
export function WeekdayInitials({ gap }: { gap: Space }): ReactElement {
  const format = useFormat();
  return (
    <Row gap={gap} aria-hidden>
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="caption" tone="muted" center grow>
          {format.weekdayName(weekday, 'narrow').toUpperCase()}
        </Text>
      ))}
    </Row>
  );
}
