import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { useTeamChat } from '../chat/use-team-chat';
import { Columns } from '../layout';
import { useDial } from './use-dial';

interface ContactButtonsProps {
  membershipId: string;
  phone: string;
  canChat: boolean;
}

/** An organiser's ways to reach a member of their team. */
export function ContactButtons({ membershipId, phone, canChat }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const dial = useDial();
  const chat = useTeamChat();
  return (
    <Columns>
      <Button
        compact
        variant="outline"
        icon="call-outline"
        label={t('teams.member.call')}
        onPress={() => dial(phone)}
      />
      {canChat && (
        <Button
          compact
          variant="outline"
          icon="chatbubble-outline"
          label={t('chat.message')}
          loading={chat.opening}
          onPress={() => chat.open(membershipId)}
        />
      )}
    </Columns>
  );
}
