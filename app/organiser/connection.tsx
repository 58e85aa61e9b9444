import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnection } from '@/api/management';
import { useProperty } from '@/api/properties';
import { ActionMenu, type MenuActions } from '@/components/action-menu';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { AccountStatus } from '@/components/management/account-status';
import { ImportSheet } from '@/components/management/import-sheet';
import { ListingList } from '@/components/management/listing-list';
import { ReplaceKeySheet } from '@/components/management/replace-key-sheet';
import { useDisconnection } from '@/components/management/use-disconnection';
import { useListingChoices } from '@/components/management/use-listing-choices';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SearchField, WORTH_SEARCHING } from '@/components/search-field';
import { toast } from '@/components/toast';
import { type ImportOutcome, type ListingImport, VENDOR_NAMES } from '@/contract/management/shapes';
import { useFormat } from '@/utils/use-format';

import type { ScreenProps } from '../navigation/routes';

export function ConnectionScreen({ route }: ScreenProps<'Connection'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { connectionId, propertyId } = route.params;
  const query = useConnection({ params: { connectionId } });
  const cameFrom = useProperty(propertyId).data;
  const listings = query.data?.listings ?? [];
  const name = query.data ? VENDOR_NAMES[query.data.vendor] : t('shell.titles.connections');
  const choices = useListingChoices(listings, cameFrom);
  const disconnect = useDisconnection(connectionId, name);
  const [search, setSearch] = useState('');
  const [replacingKey, setReplacingKey] = useState(false);
  const [importing, setImporting] = useState<ListingImport['listings']>();
  const [unplaced, setUnplaced] = useState<string[]>([]);

  function finishImport(outcome: ImportOutcome): void {
    setImporting(undefined);
    setUnplaced(outcome.unplaced);
    choices.choose(listings, false);
    if (outcome.imported > 0) toast(t('management.import.done', { count: outcome.imported }));
  }

  const actions: MenuActions = [
    { label: t('management.keys.replace'), icon: 'key-outline', onPress: () => setReplacingKey(true) },
    {
      label: t('management.disconnect.action'),
      hint: t('management.disconnect.hint'),
      icon: 'unlink-outline',
      danger: true,
      onPress: disconnect,
    },
  ];
  const count = choices.chosen.length;

  return (
    <Screen
      layout="fill"
      title={name}
      subtitle={
        query.data && t('management.linkedOf', { linked: query.data.linkedCount, count: listings.length })
      }
      action={query.data && <ActionMenu title={name} actions={actions} />}
      header={listings.length >= WORTH_SEARCHING && <SearchField value={search} onChange={setSearch} />}
      footer={
        count > 0 && (
          <Button
            label={t('management.import.action', { count })}
            onPress={() => setImporting(choices.chosen)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(connection) => (
          <>
            <ListingList connection={connection} search={search} choices={choices}>
              <AccountStatus connection={connection} onReplaceKey={() => setReplacingKey(true)} />
              {unplaced.length > 0 && (
                <Callout tone="amber" icon="location-outline" role="alert">
                  {t('management.import.unplaced', { listings: format.list(unplaced) })}
                </Callout>
              )}
            </ListingList>
            {importing && (
              <ImportSheet
                connection={connection}
                listings={importing}
                onImported={finishImport}
                onClose={() => setImporting(undefined)}
              />
            )}
            {replacingKey && (
              <ReplaceKeySheet connection={connection} onClose={() => setReplacingKey(false)} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
