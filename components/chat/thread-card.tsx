import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { backendUrl } from '@/api/client';
import type { Thread } from '@/contract/chat/shapes';
import { nameOf } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Avatar } from '../avatar';
import { Badge } from '../badge';
import { Card } from '../card';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { subjectOf } from './words';

export function ThreadCard({ thread, now }: { thread: Thread; now: Date }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { photoPath, unread, activeAt } = thread;
  const name = nameOf(t, thread);
  const subject = subjectOf(t, thread);

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <Row gap="md">
        <Avatar name={thread.name} photoUrl={photoPath && backendUrl(photoPath)} />
        <Stack gap="xxs" grow>
          <Row>
            <Text variant="lead" weight="semibold" numberOfLines={1} grow>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {format.date(activeAt) === format.date(now) ? format.time(activeAt) : format.dayMonth(activeAt)}
            </Text>
          </Row>
          {subject ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subject}
            </Text>
          ) : null}
          <Row>
            <Text
              variant="small"
              tone="secondary"
              weight={unread ? 'semibold' : 'regular'}
              numberOfLines={1}
              grow
            >
              {thread.lastText ??
                t(thread.state === 'open' ? 'chat.noMessages' : `chat.refusals.${thread.state}`)}
            </Text>
            <Badge count={unread} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
