import { useTranslation } from 'react-i18next';

import { usePreviewCalendarRemoval, useRemoveCalendar } from '@/api/calendars';
import type { Calendar } from '@/contract/calendars/shapes';

import { toast } from '../toast';
import { confirmCancelling } from './confirm-cancelling';

/** Removes a calendar, after saying how many cleanings that cancels. */
export function useCalendarRemoval({ id, name }: Pick<Calendar, 'id' | 'name'>): () => void {
  const { t } = useTranslation();
  const input = { params: { calendarId: id } };
  const remove = useRemoveCalendar({ onSuccess: () => toast(t('calendars.source.removed', { name })) });
  const preview = usePreviewCalendarRemoval({
    async onSuccess({ cancelled }) {
      const agreed = await confirmCancelling(t, cancelled, {
        title: t('calendars.source.removeTitle', { name }),
        confirmLabel: t('calendars.source.remove'),
      });
      if (agreed) remove.mutate(input);
    },
  });
  return () => preview.mutate(input);
}
