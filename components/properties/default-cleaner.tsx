import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPropertyCleaners } from '@/api/properties';
import type { Property } from '@/contract/properties/shapes';
import type { TeamMember } from '@/contract/teams/shapes';

import { Button } from '../button';
import { RowsCard } from '../card';
import { ListRow } from '../list-row';
import { Section } from '../section';
import { MemberRow } from '../teams/member-row';
import { MemberSheet } from '../teams/member-sheet';
import { Text } from '../text';

interface DefaultCleanerProps {
  property: Property;
  members: TeamMember[];
}

export function DefaultCleaner({ property, members }: DefaultCleanerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const save = useSetPropertyCleaners({ onSuccess: () => setChoosing(false) });
  const params = { propertyId: property.id };
  const cleaner = members.find(({ id }) => id === property.defaultCleanerId);
  const title = t('properties.team.default');

  const choose = (defaultCleanerId: string | null): void =>
    save.mutate({ params, body: { defaultCleanerId } });

  return (
    <Section
      plain
      title={title}
      action={
        cleaner && (
          <Button variant="link" label={t('properties.team.change')} onPress={() => setChoosing(true)} />
        )
      }
    >
      <RowsCard>
        {cleaner && <MemberRow member={cleaner} />}
        {!cleaner && members.length > 1 && (
          <ListRow
            icon="people-outline"
            tone="primary"
            title={t('properties.team.choose')}
            onPress={() => setChoosing(true)}
          />
        )}
        {!cleaner && (
          <ListRow
            icon="person-add-outline"
            tone="primary"
            title={t('teams.invite.cleaner.title')}
            onPress={() => navigation.navigate('Invite', params)}
          />
        )}
        {!cleaner && (
          <ListRow
            icon="hand-left-outline"
            tone="primary"
            title={t('properties.team.myself')}
            chevron={false}
            disabled={save.isPending}
            onPress={() => choose(property.membershipId)}
          />
        )}
      </RowsCard>
      <Text variant="caption" tone="muted">
        {t('properties.team.defaultHint')}
      </Text>
      {choosing && (
        <MemberSheet
          title={title}
          subtitle={t('properties.team.changeHint')}
          members={members}
          chosenId={property.defaultCleanerId}
          busy={save.isPending}
          onChoose={({ id }) => choose(id)}
          onClose={() => setChoosing(false)}
          footer={
            cleaner && (
              <Button
                variant="secondary"
                label={t('properties.team.noDefault')}
                onPress={() => choose(null)}
              />
            )
          }
        />
      )}
    </Section>
  );
}
