import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkNoticesRead, useNotices, useUnreadNotices } from '@/api/notices';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { NoticeSummary } from '@/components/notices/notice-summary';
import { useOpenNotice } from '@/components/notices/use-open-notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { Notice } from '@/contract/notices/shapes';
import { after, HOUR } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import type { ScreenProps } from '../navigation/routes';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const notices = useNotices({ query: {} });
  const newestUnread = useUnreadNotices().data?.newest;
  const markRead = useMarkNoticesRead();
  const open = useOpenNotice();
  const openSettings = (): void => navigation.navigate('NotificationSettings');

  const arrivalOf = ({ createdAt }: Notice): string =>
    after(createdAt, HOUR) > now ? format.capitalise(format.ago(createdAt, now)) : format.time(createdAt);

  const card = (notice: Notice): ReactElement => (
    <Card onPress={() => open(notice)}>
      <NoticeSummary
        notice={notice}
        mostLines={3}
        caption={arrivalOf(notice)}
        trailing={
          !notice.read && <Icon name="ellipse" size={12} tone="link" label={t('notices.inbox.unread')} />
        }
      />
    </Card>
  );

  return (
    <Screen
      layout="fill"
      title={t('shell.titles.inbox')}
      action={
        <IconButton icon="options-outline" label={t('notices.inbox.settings')} onPress={openSettings} />
      }
      footer={
        newestUnread && (
          <Button
            compact
            variant="secondary"
            icon="checkmark-done"
            label={t('notices.inbox.markAllRead')}
            loading={markRead.isPending}
            onPress={() => markRead.mutate({ body: { noticeId: newestUnread.id, andEarlier: true } })}
          />
        )
      }
    >
      <QueryState query={notices}>
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={card}
            sectionOf={({ createdAt }) => format.capitalise(format.relativeDay(createdAt, now))}
            paging={notices}
            onRefresh={notices.refetch}
            empty={
              <EmptyState
                picture="inbox"
                title={t('notices.inbox.emptyTitle')}
                message={t('notices.inbox.emptyMessage')}
                action={{ label: t('notices.inbox.settings'), onPress: openSettings }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
