import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProperty, usePropertyNames } from '@/api/properties';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { InviteForm } from '@/components/teams/invite-form';
import { useOrganisation } from '@/store/organisation';

import type { ScreenProps } from '../navigation/routes';

function InviteToProperty({ propertyId }: { propertyId: string }): ReactElement {
  return (
    <QueryState query={useProperty(propertyId)}>
      {(property) => (
        <InviteForm
          organisationId={property.organisationId}
          mayInviteManagers={property.role === 'owner'}
          property={property}
        />
      )}
    </QueryState>
  );
}

/** With a single property, the invitation can only be for that one. */
function InviteToTeam(): ReactElement {
  const { organisation, query } = useOrganisation();
  const single = organisation?.propertyCount === 1;
  const names = usePropertyNames(single ? { params: { organisationId: organisation.id } } : undefined);
  const [property] = names.data?.properties ?? [];
  return (
    <QueryState<unknown> query={single ? names : query}>
      {() =>
        organisation && (
          <InviteForm
            organisationId={organisation.id}
            mayInviteManagers={organisation.role === 'owner'}
            property={property}
          />
        )
      }
    </QueryState>
  );
}

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  const propertyId = route.params?.propertyId;
  return (
    <Screen layout="fill" title={t('shell.titles.invite')}>
      {propertyId ? <InviteToProperty propertyId={propertyId} /> : <InviteToTeam />}
    </Screen>
  );
}
