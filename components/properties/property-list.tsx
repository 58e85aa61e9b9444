import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProperties } from '@/api/properties';
import type { Organisation } from '@/contract/teams/shapes';

import { Button } from '../button';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { QueryState } from '../query-state';
import { PropertyCard } from './property-card';

interface PropertyListProps {
  organisation: Pick<Organisation, 'id'> & Partial<Organisation>;
  shelf?: 'inUse' | 'archived';
  search?: string;
  empty: ReactElement;
}

export function PropertyList({
  organisation: { id: organisationId, archivedCount = 0 },
  shelf = 'inUse',
  search = '',
  empty,
}: PropertyListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const properties = useProperties(
    { params: { organisationId }, query: { search, shelf } },
    { keepPrevious: search !== '', offline: search === '' },
  );
  return (
    <QueryState query={properties}>
      {(items) => (
        <List
          items={items}
          keyOf={({ id }) => id}
          renderItem={(property) => <PropertyCard property={property} archived={shelf === 'archived'} />}
          empty={search ? <NoMatches /> : empty}
          footer={
            archivedCount > 0 && (
              <Button
                variant="link"
                icon="archive-outline"
                label={t('properties.archive.link', { count: archivedCount })}
                onPress={() => navigation.navigate('ArchivedProperties', { organisationId })}
              />
            )
          }
          paging={properties}
          onRefresh={properties.refetch}
        />
      )}
    </QueryState>
  );
}
