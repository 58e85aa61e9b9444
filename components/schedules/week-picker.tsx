import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, StyleSheet } from 'react-native';

import type { DayCounts } from '@/contract/schedules/shapes';
import { shiftDay } from '@/contract/time';
import { weekOf } from '@/utils/weeks';

import { Button } from '../button';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { SegmentedSwitch } from '../segmented-switch';
import { Sheet } from '../sheet';
import { DayCell } from './day-cell';
import { MonthGrid } from './month-grid';
import type { Period } from './use-period';

const SWIPE = 30;
const SPANS = ['day', 'week'] as const;

interface WeekPickerProps {
  period: Period;
  counts: DayCounts | undefined;
}

/** The head of the schedule: day or week, the ways to another date, and the week's days with their dots. */
export function WeekPicker({ period, counts }: WeekPickerProps): ReactElement {
  const { t } = useTranslation();
  const { day, today, span, goTo } = period;
  const [jumping, setJumping] = useState(false);
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(SWIPE, Math.abs(dy)),
        onPanResponderRelease: (_, { dx, vx }) => goTo(shiftDay(day, (dx || vx) < 0 ? 7 : -7)),
      }),
    [day, goTo],
  );

  return (
    <>
      <Row gap="none" style={styles.controls}>
        <Stack grow style={styles.switch}>
          <SegmentedSwitch
            label={t('schedules.view')}
            options={SPANS.map((value) => ({ value, label: t(`schedules.views.${value}`) }))}
            value={span}
            onChange={period.setSpan}
          />
        </Stack>
        <IconButton
          icon="chevron-back"
          tone="secondary"
          label={t('schedules.previousWeek')}
          onPress={() => goTo(shiftDay(day, -7))}
        />
        <IconButton
          icon="calendar-outline"
          tone="secondary"
          label={t('schedules.goToDate')}
          onPress={() => setJumping(true)}
        />
        <IconButton
          icon="chevron-forward"
          tone="secondary"
          label={t('schedules.nextWeek')}
          onPress={() => goTo(shiftDay(day, 7))}
        />
      </Row>
      <Row
        gap="none"
        role="radiogroup"
        aria-label={t('schedules.views.day')}
        style={styles.strip}
        {...swipe.panHandlers}
      >
        {weekOf(day).map((date) => {
          const count = counts?.days.find((counted) => counted.day === date)?.count ?? 0;
          return (
            <DayCell
              key={date}
              day={date}
              role="radio"
              withWeekday
              chosen={span === 'day' && date === day}
              isToday={date === today}
              count={count}
              detail={counts && t('schedules.cleanings', { count })}
              onPress={period.openDay}
            />
          );
        })}
      </Row>
      {jumping && <JumpSheet period={period} onClose={() => setJumping(false)} />}
    </>
  );
}

interface JumpSheetProps {
  period: Period;
  onClose: () => void;
}

function JumpSheet({ period: { day, today, goTo }, onClose }: JumpSheetProps): ReactElement {
  const { t } = useTranslation();
  const jump = (date: string): void => {
    goTo(date);
    onClose();
  };
  return (
    <Sheet
      title={t('schedules.goToDate')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="today-outline"
          label={t('schedules.goToToday')}
          onPress={() => jump(today)}
        />
      }
    >
      <Stack style={styles.month}>
        <MonthGrid
          opensOn={day}
          renderDay={(date) => (
            <DayCell day={date} role="radio" chosen={date === day} isToday={date === today} onPress={jump} />
          )}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -10 },
  switch: { marginRight: 6 },
  // Wide enough for seven targets of 44 on the smallest phone.
  strip: { minWidth: 308, width: '100%', alignSelf: 'center' },
  // The height of six weeks, so that the arrows stay under the thumb from month to month.
  month: { minHeight: 354 },
});
