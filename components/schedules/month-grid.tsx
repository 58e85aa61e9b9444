import { type ReactElement, useState } from 'react';

import { monthOf } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { weeksOfMonth } from '@/utils/weeks';

import { Row, Stack } from '../layout';
import { MonthHeading, WeekdayInitials } from '../month-heading';

interface MonthGridProps {
  /** A day of the month that shows first. */
  opensOn: string;
  renderDay: (day: string) => ReactElement;
}

export function MonthGrid({ opensOn, renderDay }: MonthGridProps): ReactElement {
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(opensOn));
  return (
    <Stack gap="xs">
      <MonthHeading month={month} title={format.monthYear(month)} onChange={setMonth} />
      <WeekdayInitials gap="xxs" />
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
