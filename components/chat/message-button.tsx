import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { useTeamChat } from './use-team-chat';

/** Opens the organisers' thread with a member of their team. */
export function MessageButton({ membershipId }: { membershipId: string }): ReactElement {
  const { t } = useTranslation();
  const chat = useTeamChat();
  return (
    <Button
      compact
      variant="outline"
      icon="chatbubble-outline"
      label={t('chat.message')}
      loading={chat.opening}
      onPress={() => chat.open(membershipId)}
    />
  );
}
