import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotices } from '@/api/notices';

import { IconButton } from '../icon-button';

/** The bell of a tab's header. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      variant="filled"
      label={t('shell.titles.inbox')}
      count={useUnreadNotices().data?.count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
