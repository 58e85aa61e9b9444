import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Message, Thread } from '@/contract/chat/shapes';
import { dotted, nameOf } from '@/locales/common-words';
import { useUser } from '@/store/session';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Button } from '../button';
import { Callout } from '../callout';
import { Fact } from '../fact';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { column, radius, space, themed } from '../theme';
import type { Conversation } from './use-conversation';
import type { UnsentMessage } from './use-outbox';
import { subjectOf } from './words';

interface BubbleProps {
  text: string;
  mine: boolean;
  children: ReactNode;
}

function Bubble({ text, mine, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs" align={mine ? 'flex-end' : 'flex-start'} style={styles.message}>
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        <Text selectable tone={mine ? 'onSolid' : 'text'}>
          {text}
        </Text>
      </View>
      {typeof children === 'string' ? (
        <Text variant="caption" tone="muted">
          {children}
        </Text>
      ) : (
        children
      )}
    </Stack>
  );
}

interface MessageListProps {
  thread: Thread;
  conversation: Conversation;
}

export function MessageList({ thread, conversation }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const user = useUser();
  const now = useNow();
  const { history, messages, unsent, send, discard } = conversation;
  const shown = [...unsent, ...messages];

  const sentBubble = ({ text, senderId, senderName, sentAt }: Message): ReactElement => (
    <Bubble text={text} mine={senderId === user.id}>
      {dotted(
        senderId !== user.id && nameOf(t, { name: senderName }),
        format.capitalise(format.relativeDayTime(sentAt, now)),
      )}
    </Bubble>
  );

  const unsentBubble = (message: UnsentMessage): ReactElement => (
    <Bubble text={message.text} mine>
      {message.failed ? (
        <Row gap="md" justify="flex-end" wrap style={styles.failure}>
          <Fact icon="alert-circle" tone="red" label={t('chat.notSent')} />
          <Button variant="link" label={t('common.retry')} onPress={() => send(message)} />
          <Button variant="dangerLink" label={t('common.delete')} onPress={() => discard(message.id)} />
        </Row>
      ) : (
        t('chat.sending')
      )}
    </Bubble>
  );

  const beginning = history.hasNextPage ? (
    <Button
      variant="link"
      label={t('common.showMore')}
      loading={history.isFetchingNextPage}
      onPress={() => history.fetchNextPage()}
    />
  ) : (
    <Stack gap="xl">
      {thread.request?.message ? (
        <Callout icon="megaphone-outline" title={subjectOf(t, thread)}>
          {thread.request.message}
        </Callout>
      ) : null}
      {shown.length === 0 && thread.state === 'open' && (
        <Text tone="muted" center>
          {t('chat.noMessages')}
        </Text>
      )}
    </Stack>
  );

  return (
    <FlatList
      inverted
      tabIndex={0}
      data={shown}
      renderItem={({ item }) => ('sequence' in item ? sentBubble(item) : unsentBubble(item))}
      ListFooterComponent={beginning}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    content: { ...column, padding: space.lg },
    message: { paddingTop: space.md },
    bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
    mine: { backgroundColor: color.primary, borderBottomRightRadius: space.xs },
    theirs: {
      backgroundColor: color.surface,
      borderWidth: 1,
      borderColor: color.line,
      borderBottomLeftRadius: space.xs,
    },
    failure: { rowGap: 0, maxWidth: '100%' },
  }),
);
