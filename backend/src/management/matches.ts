// Which property a listing seems to be. A likeness counts only where it points one way, from both sides.

import { groupBy } from '@/contract/lists';
import { metresBetween } from '@/contract/places/distance';
import type { Position } from '@/contract/shapes';

import { keyOf } from '../places/keys';

const SAME_DOOR_METRES = 40;

interface Lookalike {
  id: string;
  name: string;
  publicName?: string;
  street?: string;
  town?: string;
  /** Only an exact one. */
  position?: Position;
}

interface Marks extends Pick<Lookalike, 'id' | 'position'> {
  names: string[];
  address: string;
}

function marksOf({ id, name, publicName = '', street, town = '', position }: Lookalike): Marks {
  // The house number comes first or last, as people please.
  const address = street ? keyOf(`${street} ${town}`).split(' ').sort().join(' ') : '';
  return { id, position, address, names: [name, publicName].map(keyOf).filter(Boolean) };
}

/** Tried in order on whatever is still unmatched. */
const LIKENESSES: ((one: Marks, other: Marks) => boolean)[] = [
  (one, other) => one.names.some((name) => other.names.includes(name)),
  (one, other) => one.address !== '' && one.address === other.address,
  ({ position: here }, { position: there }) =>
    Boolean(here && there && metresBetween(here, there) <= SAME_DOOR_METRES),
];

/** The id of a property for each listing's id that has a match. */
export function suggestMatches(listings: Lookalike[], properties: Lookalike[]): Map<string, string> {
  const matches = new Map<string, string>();
  const open = new Set(listings.map(marksOf));
  const free = new Set(properties.map(marksOf));
  for (const alike of LIKENESSES) {
    const candidates = [...free];
    const pairs = [...open].flatMap((listing) =>
      candidates.filter((property) => alike(listing, property)).map((property) => ({ listing, property })),
    );
    const ofListing = groupBy(pairs, ({ listing }) => listing);
    const ofProperty = groupBy(pairs, ({ property }) => property);
    for (const { listing, property } of pairs) {
      if (ofListing.get(listing)?.length !== 1 || ofProperty.get(property)?.length !== 1) continue;
      matches.set(listing.id, property.id);
      open.delete(listing);
      free.delete(property);
    }
  }
  return matches;
}
