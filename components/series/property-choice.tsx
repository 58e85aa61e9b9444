import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePropertyNames } from '@/api/properties';
import { dotted } from '@/locales/common-words';
import { useOrganisation } from '@/store/organisation';

import { ChoiceCard } from '../choice-card';
import { EmptyState } from '../empty-state';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { searchProperties } from '../properties/search';
import { QueryState } from '../query-state';
import { SearchField, WORTH_SEARCHING } from '../search-field';

/** Asks which property is meant, unless there is only one. */
export function PropertyChoice({ onChoose }: { onChoose: (propertyId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const { organisation, query } = useOrganisation();
  const names = usePropertyNames(organisation && { params: { organisationId: organisation.id } });
  const properties = names.data?.properties ?? [];

  const onlyId = properties.length === 1 && !names.isFetching ? properties[0]?.id : undefined;
  useEffect(() => {
    if (onlyId) onChoose(onlyId);
  }, [onlyId, onChoose]);

  const addProperty = {
    label: t('shell.titles.addProperty'),
    onPress: () => navigation.navigate('AddProperty'),
  };
  return (
    <QueryState query={organisation ? names : query}>
      {() => (
        <List
          items={searchProperties(properties, search)}
          keyOf={({ id }) => id}
          renderItem={({ id, name, clientName, town }) => (
            <ChoiceCard
              icon="home-outline"
              title={name}
              description={dotted(clientName, town)}
              onPress={() => onChoose(id)}
            />
          )}
          header={properties.length >= WORTH_SEARCHING && <SearchField value={search} onChange={setSearch} />}
          empty={
            search ? (
              <NoMatches />
            ) : (
              <EmptyState picture="properties" title={t('series.form.noProperty')} action={addProperty} />
            )
          }
        />
      )}
    </QueryState>
  );
}
