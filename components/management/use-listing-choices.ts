import { useState } from 'react';

import { type Listing, type ListingImport, MAX_LISTINGS_AT_ONCE } from '@/contract/management/shapes';

/** The property that a listing is to be linked to. Null makes a new one. */
export type Target = Listing['match'];

export interface ListingChoices {
  /** What an import would send. */
  chosen: ListingImport['listings'];
  /** No more can be imported in one go. */
  full: boolean;
  isChosen(listing: Listing): boolean;
  targetOf(listing: Listing): Target;
  choose(listings: Listing[], chosen: boolean): void;
  aim(listing: Listing, target: Target): void;
}

/**
 * Which listings are ticked, and where each goes. A first import starts with all of them, unless the owner
 * `cameFrom` a property and wants a listing for that one.
 */
export function useListingChoices(listings: Listing[], cameFrom?: Target): ListingChoices {
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [targets, setTargets] = useState<Record<string, Target>>({});

  const startsTicked =
    !cameFrom && listings.length <= MAX_LISTINGS_AT_ONCE && !listings.some(({ link }) => link);
  const targetOf = ({ id, match }: Listing): Target => (id in targets ? (targets[id] ?? null) : match);
  const isForOrigin = (listing: Listing): boolean =>
    Boolean(cameFrom) && (listing.link?.propertyId ?? targetOf(listing)?.id) === cameFrom?.id;
  const isChosen = (listing: Listing): boolean =>
    !listing.link && (ticks[listing.id] ?? (startsTicked || isForOrigin(listing)));
  const chosen = listings.filter(isChosen);

  function tick(some: Listing[], ticked: boolean): void {
    const room = ticked ? MAX_LISTINGS_AT_ONCE - chosen.length : Infinity;
    const changed = some.filter((listing) => isChosen(listing) !== ticked).slice(0, room);
    setTicks({ ...ticks, ...Object.fromEntries(changed.map(({ id }) => [id, ticked])) });
  }

  function aim(listing: Listing, target: Target): void {
    setTargets({ ...targets, [listing.id]: target });
    setTicks({ ...ticks, [listing.id]: true });
  }

  function choose(some: Listing[], ticked: boolean): void {
    const [only] = some.length === 1 && ticked ? some : [];
    const isUndecided = only && !only.match && !(only.id in targets);
    if (isUndecided && cameFrom && !listings.some(isForOrigin)) aim(only, cameFrom);
    else tick(some, ticked);
  }

  return {
    chosen: chosen.map((listing) => ({ listingId: listing.id, propertyId: targetOf(listing)?.id ?? null })),
    full: chosen.length >= MAX_LISTINGS_AT_ONCE,
    isChosen,
    targetOf,
    choose,
    aim,
  };
}
