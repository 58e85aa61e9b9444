import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePreviewConnectionRemoval, useRemoveConnection } from '@/api/management';

import { confirmCancelling } from '../calendars/confirm-cancelling';
import { toast } from '../toast';

/** Disconnects an account, after saying how many cleanings that cancels, and leaves its screen. */
export function useDisconnection(connectionId: string, name: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = { params: { connectionId } };
  const remove = useRemoveConnection({
    onSuccess() {
      toast(t('management.disconnect.done', { name }));
      navigation.goBack();
    },
  });
  const preview = usePreviewConnectionRemoval({
    async onSuccess({ cancelled }) {
      const agreed = await confirmCancelling(t, cancelled, {
        title: t('management.disconnect.title', { name }),
        confirmLabel: t('management.disconnect.action'),
      });
      if (agreed) remove.mutate(input);
    },
  });
  return () => preview.mutate(input);
}
