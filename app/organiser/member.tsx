import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember, useRemoveMember, useResendInvitation } from '@/api/teams';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { InfoRow } from '@/components/info-row';
import { Row, Stack } from '@/components/layout';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Strip } from '@/components/strip';
import { confirmParting } from '@/components/teams/confirm-parting';
import { ContactButtons } from '@/components/teams/contact-buttons';
import { MemberRoleRows } from '@/components/teams/member-role';
import { ComingJobs, WorkByMonth } from '@/components/teams/member-work';
import { useMemberLabel } from '@/components/teams/use-member-label';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import type { MemberDetail } from '@/contract/teams/member-detail';
import { useFormat } from '@/utils/use-format';

import type { ScreenProps } from '../navigation/routes';

function Actions({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const name = useMemberLabel()(member);
  const params = { membershipId: member.id };
  const way = member.status === 'invited' ? 'withdraw' : 'remove';
  const resend = useResendInvitation({
    onSuccess: () => toast(t('teams.invite.sent', { phone: format.phone(member.phone) })),
  });
  const remove = useRemoveMember({
    onSuccess() {
      navigation.goBack();
      toast(t(`offboarding.${way}.done`, { name }));
    },
  });

  async function askToRemove(): Promise<void> {
    if (await confirmParting(t, way, name)) remove.mutate({ params });
  }

  return (
    <>
      {member.status === 'invited' && (
        <Button
          variant="tinted"
          icon="paper-plane-outline"
          label={t('teams.member.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate({ params })}
        />
      )}
      <Button
        variant="dangerLink"
        label={t(`offboarding.${way}.action`)}
        loading={remove.isPending}
        onPress={askToRemove}
      />
    </>
  );
}

function About({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = useMemberLabel()(member);
  return (
    <Section>
      <Row gap="md">
        <Avatar name={member.name} size={56} />
        <Stack gap="none" grow>
          <Text variant="title">{label}</Text>
          {member.completedCount > 0 && (
            <Text variant="small" tone="muted">
              {t('schedules.cleanings', { count: member.completedCount })}
            </Text>
          )}
        </Stack>
      </Row>
      <InfoRow icon="call-outline" caption={t('teams.invite.phone')} value={format.phone(member.phone)} />
      <MemberRoleRows member={member} />
      {!member.isReader && (
        <ContactButtons
          membershipId={member.id}
          phone={member.phone}
          canChat={member.status === 'active' && member.role !== 'owner'}
        />
      )}
    </Section>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const query = useMember({ params: { membershipId: route.params.membershipId } });
  return (
    <Screen layout="fill" title={t('teams.member.title')}>
      <QueryState query={query}>
        {(member) => (
          <Page
            layout="sections"
            strip={
              member.status === 'invited' && (
                <Strip tone="amber" icon="time-outline" label={t('teams.member.notJoined')} />
              )
            }
            footer={member.removable && <Actions member={member} />}
          >
            <About member={member} />
            {(member.role === 'cleaner' || member.comingCount > 0) && <ComingJobs member={member} />}
            {member.status === 'active' && (member.role === 'cleaner' || member.months.length > 0) && (
              <WorkByMonth member={member} />
            )}
          </Page>
        )}
      </QueryState>
    </Screen>
  );
}
