import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProperty } from '@/api/properties';
import { useMembers } from '@/api/teams';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { BackupCleaners } from '@/components/properties/backup-cleaners';
import { DefaultCleaner } from '@/components/properties/default-cleaner';
import { PropertyManagers } from '@/components/properties/property-managers';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';

import type { PropertyTabProps } from '../../navigation/property-tabs';

export function PropertyTeamScreen({ propertyId, navigation }: PropertyTabProps): ReactElement {
  const { t } = useTranslation();
  const property = useProperty(propertyId).data;
  const team = useMembers(property && { params: { organisationId: property.organisationId } });

  return (
    <Page>
      <QueryState query={team}>
        {({ members }) =>
          property && (
            <>
              <DefaultCleaner property={property} members={members} />
              <BackupCleaners property={property} members={members} />
              <PropertyManagers property={property} members={members} />
              <Section plain title={t('properties.team.more')}>
                <RowsCard>
                  {property.defaultCleanerId && (
                    <ListRow
                      icon="person-add-outline"
                      tone="primary"
                      title={t('teams.invite.cleaner.title')}
                      subtitle={t('properties.team.inviteHint')}
                      onPress={() => navigation.navigate('Invite', { propertyId })}
                    />
                  )}
                  <ListRow
                    icon="map-outline"
                    tone="primary"
                    title={t('shell.titles.recruit')}
                    subtitle={t('properties.team.recruitHint', { town: property.town })}
                    onPress={() => navigation.navigate('Recruit', { propertyId })}
                  />
                </RowsCard>
              </Section>
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
