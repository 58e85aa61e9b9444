import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptInvitation, useDeclineInvitation, useOrganisations } from '@/api/teams';
import type { Invitation } from '@/contract/teams/shapes';
import { chooseOrganisation, useUser } from '@/store/session';

import { Button } from '../button';
import { Card } from '../card';
import { confirm } from '../confirm';
import { IconTile } from '../icon-tile';
import { Columns, Row, Stack } from '../layout';
import { Text } from '../text';
import { toast } from '../toast';

function InvitationCard({
  membershipId,
  organisationName: name,
  inviterName,
  role,
}: Invitation): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const params = { membershipId };
  const side = role === 'cleaner' ? 'cleaner' : 'organiser';
  const decline = useDeclineInvitation();
  const accept = useAcceptInvitation({
    onSuccess({ id }) {
      if (side === 'organiser') chooseOrganisation(id);
      toast(
        t(side === user.role ? 'teams.invitation.joined' : `teams.invitation.switchTo.${side}`, { name }),
      );
    },
  });

  async function askToDecline(): Promise<void> {
    const question = {
      title: t('teams.invitation.declineQuestion', { name }),
      confirmLabel: t('teams.invitation.decline'),
    };
    if (await confirm({ ...question, danger: true })) decline.mutate({ params });
  }

  return (
    <Card
      footer={
        <Columns>
          <Button
            compact
            variant="secondary"
            label={t('teams.invitation.decline')}
            loading={decline.isPending}
            onPress={askToDecline}
          />
          <Button
            compact
            icon="checkmark"
            label={t('teams.invitation.join')}
            loading={accept.isPending}
            onPress={() => accept.mutate({ params })}
          />
        </Columns>
      }
    >
      <Row gap="md">
        <IconTile icon="mail-open-outline" size={44} />
        <Stack gap="none" grow>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="small" tone="muted">
            {t(`teams.invitation.from.${side}`, { name: inviterName ?? name })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** The invitations that wait for the user's answer, for the top of either home screen. */
export function InvitationCards(): ReactElement | null {
  const invitations = useOrganisations().data?.invitations ?? [];
  if (invitations.length === 0) return null;
  return (
    <Stack>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.membershipId} {...invitation} />
      ))}
    </Stack>
  );
}
