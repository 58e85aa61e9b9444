import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { useTeamChat } from '../chat/use-team-chat';
import { Columns } from '../layout';
import { toast } from '../toast';

interface ContactButtonsProps {
  membershipId: string;
  phone: string;
  canChat: boolean;
}

/** An organiser's ways to reach a member of their team. */
export function ContactButtons({ membershipId, phone, canChat }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const chat = useTeamChat();
  // A tablet has no phone app, so there the number is shown instead.
  const dial = (): Promise<void> => Linking.openURL(`tel:${phone}`).catch(() => toast(format.phone(phone)));

  return (
    <Columns>
      <Button compact variant="outline" icon="call-outline" label={t('teams.member.call')} onPress={dial} />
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
