import { useTranslation } from 'react-i18next';

import type { Recurrence } from '@/contract/series/recurrence';
import { useFormat } from '@/utils/use-format';
import { WEEKDAYS } from '@/utils/weeks';

interface RecurrenceText {
  /** Weekly */
  short: (recurrence: Recurrence) => string;
  /** Every week on Monday and Thursday */
  full: (recurrence: Recurrence) => string;
}

function isDaily(recurrence: Recurrence): boolean {
  return recurrence.every === 'week' && recurrence.interval === 1 && new Set(recurrence.weekdays).size === 7;
}

export function useRecurrenceText(): RecurrenceText {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    short(recurrence) {
      if (isDaily(recurrence)) return t('series.short.daily');
      return recurrence.every === 'month'
        ? t('series.short.monthly')
        : t('series.short.weekly', { count: recurrence.interval });
    },
    full(recurrence) {
      if (isDaily(recurrence)) return t('series.short.daily');
      if (recurrence.every === 'month') return t('series.full.monthly', { day: recurrence.dayOfMonth });
      const chosen = WEEKDAYS.filter((weekday) => recurrence.weekdays.includes(weekday));
      const names = chosen.map((weekday) =>
        format.weekdayName(weekday, chosen.length > 2 ? 'short' : 'long'),
      );
      return t('series.full.weekly', { count: recurrence.interval, days: format.list(names) });
    },
  };
}
