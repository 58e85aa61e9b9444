import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePropertyNames } from '@/api/properties';

import { CheckRow } from '../check-row';
import { List } from '../list';
import { searchProperties } from '../properties/search';
import { QueryState } from '../query-state';
import { SearchField, WORTH_SEARCHING } from '../search-field';
import { Sheet } from '../sheet';
import type { Target } from './use-listing-choices';

interface TargetSheetProps {
  organisationId: string;
  listingName: string;
  target: Target;
  onChoose: (target: Target) => void;
  onClose: () => void;
}

export function TargetSheet({
  organisationId,
  listingName,
  target,
  onChoose,
  onClose,
}: TargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const names = usePropertyNames({ params: { organisationId } });
  const [search, setSearch] = useState('');
  const properties = names.data?.properties ?? [];
  const options = [
    {
      value: null,
      label: t('management.listings.newProperty'),
      hint: t('management.listings.newPropertyHint'),
    },
    ...searchProperties(properties, search).map((property) => ({
      value: property,
      label: property.name,
      hint: property.town,
    })),
  ];

  return (
    <Sheet
      fill
      title={t('management.listings.whichProperty')}
      subtitle={listingName}
      header={properties.length >= WORTH_SEARCHING && <SearchField value={search} onChange={setSearch} />}
      onClose={onClose}
    >
      <QueryState query={names}>
        {() => (
          <List
            layout="rows"
            items={options}
            keyOf={({ value }) => value?.id ?? 'new'}
            renderItem={({ value, ...words }) => (
              <CheckRow
                kind="radio"
                {...words}
                checked={value?.id === target?.id}
                onChange={() => {
                  onChoose(value);
                  onClose();
                }}
              />
            )}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
