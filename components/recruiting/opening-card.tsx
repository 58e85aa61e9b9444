import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowInterest } from '@/api/chat';
import type { Opening } from '@/contract/recruiting/shapes';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Card } from '../card';
import { sizeOf } from '../cleanings/words';
import { Fact } from '../fact';
import { Row } from '../layout';
import { Text } from '../text';
import { useKilometres } from './distances';

export function OpeningCard({ opening }: { opening: Opening }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kilometres = useKilometres();
  const navigation = useNavigation();
  const interest = useShowInterest(opening.id);
  const { threadId, kind, message } = opening;
  const openChat = (id: string): void => navigation.navigate('Thread', { threadId: id });

  const action = threadId ? (
    <Button
      compact
      variant="tinted"
      icon="chatbubble-outline"
      label={t('recruiting.openChat')}
      onPress={() => openChat(threadId)}
    />
  ) : (
    <Button
      compact
      label={t('recruiting.jobs.interested')}
      loading={interest.isPending}
      onPress={() => interest.mutate(undefined, { onSuccess: (reply) => openChat(reply.threadId) })}
    />
  );

  return (
    <Card footer={action}>
      <Row>
        <Text variant="cardTitle" grow>
          {opening.organisationName}
        </Text>
        <Text variant="caption" tone="muted">
          {format.dayMonth(opening.createdAt)}
        </Text>
      </Row>
      <Fact
        icon="location-outline"
        label={dotted(opening.town, t('recruiting.fromHome', { distance: kilometres(opening.distanceKm) }))}
      />
      <Fact
        icon="home-outline"
        label={dotted(t(`properties.kinds.${kind}.name`), sizeOf(t, kind, opening))}
      />
      {message ? <Text tone="secondary">{t('cleanings.quoted', { words: message })}</Text> : null}
    </Card>
  );
}
