// A property made from a listing. What the listing leaves out is estimated from the rest, for the owner to correct.

import { metresBetween } from '@/contract/places/distance';
import {
  MAX_GUESTS,
  MAX_ROOMS,
  newProperty,
  type NewProperty,
  propertyDetails,
} from '@/contract/properties/shapes';
import type { Position } from '@/contract/shapes';

import type { ListingDetails } from '../database/schema/management';
import { keyOf } from '../places/keys';
import { townIndex } from '../places/town-index';
import { labelOf, positionOf, rankTowns } from '../places/town-ranking';
import type { VendorListing } from './vendors/adapter';

const GUESTS_A_BEDROOM = 2;

type Place = Pick<NewProperty, 'town' | 'lat' | 'lng' | 'positionExact'>;

async function nearestTown(position: Position): Promise<string> {
  const index = await townIndex();
  let nearest = { town: 0, metres: Infinity };
  for (let town = 0; town < index.towns.lat.length; town += 1) {
    const metres = metresBetween(position, positionOf(index, town));
    if (metres < nearest.metres) nearest = { town, metres };
  }
  return labelOf(index, nearest.town).name;
}

/** Without coordinates the position is the town's. Without a known town either, its clock would be a guess. */
async function placeOf({ position, town, country = '' }: ListingDetails): Promise<Place | undefined> {
  if (position) return { ...position, positionExact: true, town: town ?? (await nearestTown(position)) };
  if (!town || !keyOf(town)) return undefined;
  const index = await townIndex();
  const match = rankTowns(index, { name: keyOf(town), rest: keyOf(country) }, {}).find(({ whole }) => whole);
  return match && { ...positionOf(index, match.town), positionExact: false, town };
}

function sizeOf(given: ListingDetails): Pick<NewProperty, 'bedrooms' | 'bathrooms' | 'maxGuests'> {
  const bedrooms = given.bedrooms ?? Math.max(1, Math.floor((given.maxGuests ?? 0) / GUESTS_A_BEDROOM));
  return {
    bedrooms: Math.min(bedrooms, MAX_ROOMS),
    bathrooms: Math.min(given.bathrooms || 1, MAX_ROOMS),
    maxGuests: Math.min(given.maxGuests || Math.max(1, bedrooms) * GUESTS_A_BEDROOM, MAX_GUESTS),
  };
}

function fitted(field: 'name' | 'street' | 'town', text = ''): string {
  return text.slice(0, propertyDetails.shape[field].maxLength ?? undefined);
}

/** Undefined for a listing that does not say where it is. */
export async function propertyFrom(listing: VendorListing): Promise<NewProperty | undefined> {
  const details = listing.details ?? {};
  const place = await placeOf(details);
  if (!place) return undefined;
  return newProperty.parse({
    ...place,
    ...sizeOf(details),
    name: fitted('name', listing.name),
    street: fitted('street', details.street),
    town: fitted('town', place.town),
    timeZone: propertyDetails.shape.timeZone.safeParse(details.timeZone).data,
    petsAllowed: details.petsAllowed ?? false,
    checkInTime: details.checkInTime,
    checkoutTime: details.checkoutTime,
  });
}
