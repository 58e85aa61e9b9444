import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftMonth } from '@/contract/calendars/months';
import { useFormat } from '@/utils/use-format';
import { WEEKDAYS, weeksOfMonth } from '@/utils/weeks';

import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { Text } from '../text';

interface MonthGridProps {
  /** A day of the month that shows first. */
  opensOn: string;
  renderDay: (day: string) => ReactElement;
}

export function MonthGrid({ opensOn, renderDay }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(opensOn.slice(0, 7));
  return (
    <Stack gap="xs">
      <Row gap="none">
        <Text variant="heading" aria-live="polite" grow>
          {format.capitalise(format.monthYear(month))}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('schedules.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('schedules.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row gap="xxs" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" tone="muted" center grow>
            {format.weekdayName(weekday, 'narrow')}
          </Text>
        ))}
      </Row>
      {weeksOfMonth(month).map((week) => (
        <Row key={week[0]} gap="xxs">
          {week.map((day) => (
            <Row key={day} grow>
              {day.startsWith(month) && renderDay(day)}
            </Row>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
