import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePreviewConnectionRemoval, useRemoveConnection } from '@/api/management';

import { confirm } from '../confirm';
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
    async onSuccess({ cancelled: count }) {
      const agreed = await confirm({
        title: t('management.disconnect.title', { name }),
        message:
          count > 0
            ? t('calendars.source.removeCancels', { count })
            : t('calendars.source.removeCancelsNone'),
        confirmLabel: t('management.disconnect.action'),
        danger: true,
      });
      if (agreed) remove.mutate(input);
    },
  });
  return () => preview.mutate(input);
}
