import { useTranslation } from 'react-i18next';

import { usePreviewCalendarRemoval, useRemoveCalendar } from '@/api/calendars';
import type { Calendar } from '@/contract/calendars/shapes';

import { confirm } from '../confirm';
import { toast } from '../toast';

/** Removes a calendar, after saying how many cleanings that cancels. */
export function useCalendarRemoval({ id, name }: Pick<Calendar, 'id' | 'name'>): () => void {
  const { t } = useTranslation();
  const input = { params: { calendarId: id } };
  const remove = useRemoveCalendar({ onSuccess: () => toast(t('calendars.source.removed', { name })) });
  const preview = usePreviewCalendarRemoval({
    async onSuccess({ cancelled: count }) {
      const agreed = await confirm({
        title: t('calendars.source.removeTitle', { name }),
        message:
          count > 0
            ? t('calendars.source.removeCancels', { count })
            : t('calendars.source.removeCancelsNone'),
        confirmLabel: t('calendars.source.remove'),
        danger: true,
      });
      if (agreed) remove.mutate(input);
    },
  });
  return () => preview.mutate(input);
}
