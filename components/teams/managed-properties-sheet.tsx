import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePropertyNames } from '@/api/properties';
import { dotted } from '@/locales/common-words';

import { Button } from '../button';
import { CheckRow } from '../check-row';
import { EmptyState } from '../empty-state';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { searchProperties } from '../properties/search';
import { QueryState } from '../query-state';
import { SearchField, WORTH_SEARCHING } from '../search-field';
import { Sheet } from '../sheet';

interface ManagedPropertiesSheetProps {
  organisationId: string;
  propertyIds: string[];
  saving?: boolean;
  onSave: (propertyIds: string[]) => void;
  onClose: () => void;
}

/** Chooses the properties that a manager runs. "All" takes those that the search leaves: one client's, say. */
export function ManagedPropertiesSheet({
  organisationId,
  propertyIds,
  saving,
  onSave,
  onClose,
}: ManagedPropertiesSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = usePropertyNames({ params: { organisationId } });
  const [edited, setEdited] = useState<string[]>();
  const [search, setSearch] = useState('');
  const chosen = edited ?? propertyIds;
  const all = query.data?.properties ?? [];
  const shown = searchProperties(all, search);
  const shownIds = shown.map(({ id }) => id);

  const mark = (ids: string[], checked: boolean): void =>
    setEdited([...chosen.filter((id) => !ids.includes(id)), ...(checked ? ids : [])]);

  return (
    <Sheet
      fill
      title={t('teams.managed.title')}
      subtitle={t('properties.count', { count: chosen.length })}
      dirty={edited !== undefined}
      onClose={onClose}
      header={all.length >= WORTH_SEARCHING && <SearchField value={search} onChange={setSearch} />}
      footer={<Button label={t('common.done')} loading={saving} onPress={() => onSave(chosen)} />}
    >
      <QueryState query={query}>
        {() => (
          <List
            layout="rows"
            header={
              shown.length > 1 && (
                <CheckRow
                  label={t('common.all')}
                  checked={shownIds.every((id) => chosen.includes(id))}
                  onChange={(checked) => mark(shownIds, checked)}
                />
              )
            }
            items={shown}
            keyOf={({ id }) => id}
            renderItem={({ id, name, clientName, town }) => (
              <CheckRow
                label={name}
                hint={dotted(clientName, town)}
                checked={chosen.includes(id)}
                onChange={(checked) => mark([id], checked)}
              />
            )}
            empty={
              search ? (
                <NoMatches />
              ) : (
                <EmptyState
                  picture="properties"
                  title={t('properties.list.none.title')}
                  message={t('teams.managed.later')}
                />
              )
            }
          />
        )}
      </QueryState>
    </Sheet>
  );
}
