import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useThreads } from '@/api/chat';
import { ActionSheet } from '@/components/action-menu';
import { ThreadCard } from '@/components/chat/thread-card';
import { useContacts } from '@/components/chat/use-contacts';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { QueryState } from '@/components/query-state';
import { TabScreen } from '@/components/screen';
import { useUser } from '@/store/session';
import { useNow } from '@/utils/use-now';

import type { TabProps } from '../navigation/routes';

export function ChatScreen({ navigation }: TabProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const role = useUser().role ?? 'organiser';
  const query = useThreads({ query: {} });
  const contacts = useContacts();
  const now = useNow();
  const [choosing, setChoosing] = useState(false);

  const start = contacts.length > 0 && { label: t('chat.start'), onPress: () => setChoosing(true) };
  const findSomebody =
    role === 'cleaner'
      ? { label: t('shell.tabs.findJobs'), onPress: () => navigation.navigate('FindJobs') }
      : { label: t('teams.invite.cleaner.title'), onPress: () => navigation.navigate('Invite') };

  return (
    <TabScreen
      title={t('shell.tabs.chat')}
      subtitle={t(`chat.subtitle.${role}`)}
      actions={start && <IconButton variant="primary" icon="add" {...start} />}
      layout="fill"
    >
      <QueryState query={query}>
        {(threads) => (
          <List
            items={threads}
            keyOf={({ id }) => id}
            renderItem={(thread) => <ThreadCard thread={thread} now={now} />}
            empty={
              <EmptyState
                picture="chat"
                title={t('chat.empty.title')}
                message={t(`chat.empty.${role}`)}
                action={start || findSomebody}
              />
            }
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      <ActionSheet
        visible={choosing}
        title={t('chat.start')}
        actions={contacts}
        onClose={() => setChoosing(false)}
      />
    </TabScreen>
  );
}
