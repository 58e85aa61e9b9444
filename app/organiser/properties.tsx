import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { PropertyList } from '@/components/properties/property-list';
import { QueryState } from '@/components/query-state';
import { TabScreen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { OrganisationSwitcher } from '@/components/teams/organisation-switcher';
import { useOrganisation } from '@/store/organisation';

import type { TabProps } from '../navigation/routes';

/** As many cards as a phone shows without scrolling. */
const SEEN_AT_A_GLANCE = 3;

export function PropertiesScreen({ navigation }: TabProps<'Properties'>): ReactElement {
  const { t } = useTranslation();
  const { organisation, choices, query } = useOrganisation();
  const [search, setSearch] = useState('');
  const count = organisation?.propertyCount ?? 0;
  const searchable = count > SEEN_AT_A_GLANCE || search !== '';
  const owns = organisation?.role === 'owner';
  const add = {
    label: t('shell.titles.addProperty'),
    icon: 'add',
    onPress: () => navigation.navigate('AddProperty'),
  } as const;

  const empty = owns ? (
    <EmptyState
      picture="properties"
      title={t('properties.list.none.title')}
      message={t('properties.list.none.forOwner')}
      action={add}
    >
      <Button
        variant="link"
        label={t('properties.list.import')}
        onPress={() => navigation.navigate('Connections')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      picture="properties"
      title={t('properties.list.none.title')}
      message={t('properties.list.none.forManager')}
    />
  );

  return (
    <TabScreen
      layout="fill"
      title={t('shell.tabs.properties')}
      subtitle={count > 0 ? t('properties.count', { count }) : organisation?.name}
      actions={owns && count > 0 && <IconButton variant="primary" {...add} />}
      header={
        (searchable || choices.length > 1) && (
          <>
            <OrganisationSwitcher />
            {searchable && (
              <SearchField label={t('properties.list.search')} value={search} onChange={setSearch} />
            )}
          </>
        )
      }
    >
      <QueryState query={query}>
        {() =>
          organisation && (
            <PropertyList key={organisation.id} organisation={organisation} search={search} empty={empty} />
          )
        }
      </QueryState>
    </TabScreen>
  );
}
