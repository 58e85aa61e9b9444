import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncConnection } from '@/api/management';
import { type Connection, type Listing, VENDOR_NAMES } from '@/contract/management/shapes';
import { matchesSearch } from '@/utils/matches-search';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { Section } from '../section';
import { LinkedListing, UnlinkedListing } from './listing-row';
import { TargetSheet } from './target-sheet';
import type { ListingChoices } from './use-listing-choices';

interface ListingListProps {
  connection: Connection & { listings: Listing[] };
  search: string;
  choices: ListingChoices;
  /** Shown above the listings. */
  children: ReactNode;
}

/** An account's listings: first those that can be imported, then the linked ones. */
export function ListingList({ connection, search, choices, children }: ListingListProps): ReactElement {
  const { t } = useTranslation();
  const sync = useSyncConnection();
  const [aiming, setAiming] = useState<Listing>();
  const shown = connection.listings.filter(({ name, address, link }) =>
    matchesSearch(search, name, address, link?.propertyName),
  );
  const unlinked = shown.filter(({ link }) => !link);
  const selectsAll = !choices.full && !unlinked.every(choices.isChosen);

  const toggleAll = (
    <Button
      variant="link"
      label={t(selectsAll ? 'management.listings.selectAll' : 'management.listings.selectNone')}
      onPress={() => choices.choose(unlinked, selectsAll)}
    />
  );
  const header = (
    <>
      {children}
      {unlinked.length > 0 && <Section plain title={t('management.listings.toImport')} action={toggleAll} />}
    </>
  );
  const none = (
    <EmptyState
      picture="properties"
      title={t('management.listings.none')}
      message={t('management.listings.noneMessage', { name: VENDOR_NAMES[connection.vendor] })}
    />
  );

  return (
    <>
      <List
        items={[...unlinked, ...shown.filter(({ link }) => link)]}
        keyOf={({ id }) => id}
        sectionOf={({ link }) => (link ? t('management.listings.linked') : undefined)}
        renderItem={(listing) =>
          listing.link ? (
            <LinkedListing name={listing.name} link={listing.link} />
          ) : (
            <UnlinkedListing listing={listing} choices={choices} onChangeTarget={() => setAiming(listing)} />
          )
        }
        header={header}
        empty={search ? <NoMatches /> : none}
        onRefresh={() => sync.mutateAsync({ params: { connectionId: connection.id } })}
      />
      {aiming && (
        <TargetSheet
          organisationId={connection.organisationId}
          listingName={aiming.name}
          target={choices.targetOf(aiming)}
          onChoose={(target) => choices.aim(aiming, target)}
          onClose={() => setAiming(undefined)}
        />
      )}
    </>
  );
}
