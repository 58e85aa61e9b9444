import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveThread, useMarkThreadRead, useThread } from '@/api/chat';
import { useReply } from '@/api/recruiting';
import { ActionMenu } from '@/components/action-menu';
import { Callout } from '@/components/callout';
import { Composer } from '@/components/chat/composer';
import { MessageList } from '@/components/chat/message-list';
import { useConversation } from '@/components/chat/use-conversation';
import { subjectOf } from '@/components/chat/words';
import { confirm } from '@/components/confirm';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { ReplyActions } from '@/components/recruiting/reply-actions';
import { Screen } from '@/components/screen';
import type { Thread } from '@/contract/chat/shapes';
import { nameOf } from '@/locales/common-words';

import type { ScreenProps } from '../navigation/routes';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const params = { threadId: route.params.threadId };
  const query = useThread({ params });
  const thread = query.data;
  const decides = thread?.side === 'organiser' && thread.request && thread.state === 'open';
  const reply = useReply(decides ? { params } : undefined).data;
  const leaving = useLeaveThread();
  const title = thread ? nameOf(t, thread) : t('shell.titles.thread');

  async function leave(): Promise<void> {
    const meant = await confirm({
      title: t('chat.leave.title'),
      message: t(thread?.request ? 'chat.leave.request' : 'chat.leave.team'),
      confirmLabel: t('chat.leave.action'),
      danger: true,
    });
    if (meant) leaving.mutate({ params }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen
      title={title}
      subtitle={thread && subjectOf(t, thread)}
      layout="fill"
      header={reply && <ReplyActions reply={reply} />}
      action={
        thread?.side === 'cleaner' && (
          <ActionMenu
            title={title}
            actions={[{ icon: 'exit-outline', label: t('chat.leave.action'), danger: true, onPress: leave }]}
          />
        )
      }
    >
      <QueryState query={query}>{(loaded) => <Messages key={loaded.id} thread={loaded} />}</QueryState>
    </Screen>
  );
}

function Messages({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { id: threadId, state, unread } = thread;
  const conversation = useConversation(threadId);
  const { mutate: markRead } = useMarkThreadRead();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const watching = useIsFocused() && inForeground;
  const sequence = conversation.messages[0]?.sequence;

  useEffect(() => {
    if (watching && unread > 0 && sequence) markRead({ params: { threadId }, body: { sequence } });
  }, [watching, unread, sequence, threadId, markRead]);

  return (
    <Page
      layout="fill"
      footer={
        state === 'open' ? (
          <Composer threadId={threadId} onSend={conversation.send} />
        ) : (
          <Callout icon="lock-closed-outline">{t(`chat.refusals.${state}`)}</Callout>
        )
      }
    >
      <QueryState query={conversation.history}>
        {() => <MessageList thread={thread} conversation={conversation} />}
      </QueryState>
    </Page>
  );
}
