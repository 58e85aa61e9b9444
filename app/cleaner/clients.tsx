import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganisations } from '@/api/teams';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { PropertyList } from '@/components/properties/property-list';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';

import type { ScreenProps } from '../navigation/routes';

/** A self-employed cleaner's clients are the properties of their own organisation. */
export function ClientsScreen({ navigation }: ScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrganisations();
  const own = query.data?.organisations.find((organisation) => organisation.own);
  const add = {
    label: t('properties.clients.add'),
    icon: 'add',
    onPress: () => navigation.navigate('AddProperty', { ownClient: true }),
  } as const;
  const empty = (
    <EmptyState
      picture="properties"
      title={t('properties.clients.none')}
      message={t('properties.clients.message')}
      action={add}
    />
  );

  return (
    <Screen
      layout="fill"
      title={t('properties.clients.title')}
      action={Boolean(own?.propertyCount) && <IconButton {...add} />}
    >
      <QueryState query={query}>
        {() => (own ? <PropertyList organisation={own} empty={empty} /> : empty)}
      </QueryState>
    </Screen>
  );
}
