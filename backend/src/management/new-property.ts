// A property made from a listing. What the listing leaves out is estimated from the rest, for the owner to correct.

import { GUESTS_A_BEDROOM, usualGuests } from '@/contract/properties/estimates';
import {
  MAX_GUESTS,
  MAX_ROOMS,
  newProperty,
  type NewProperty,
  propertyDetails,
} from '@/contract/properties/shapes';

import type { ListingDetails } from '../database/schema/management';
import { locateTown, nearestTownName } from '../places/towns';
import type { VendorListing } from './vendors/adapter';

type Place = Pick<NewProperty, 'town' | 'lat' | 'lng' | 'positionExact'>;

/** Without coordinates the position is the town's. Without a known town either, its clock would be a guess. */
async function placeOf({ position, town, country = '' }: ListingDetails): Promise<Place | undefined> {
  if (position) return { ...position, positionExact: true, town: town ?? (await nearestTownName(position)) };
  if (!town) return undefined;
  const centre = await locateTown(town, country);
  return centre && { ...centre, positionExact: false, town };
}

function sizeOf(given: ListingDetails): Pick<NewProperty, 'bedrooms' | 'bathrooms' | 'maxGuests'> {
  const bedrooms = given.bedrooms ?? Math.max(1, Math.floor((given.maxGuests ?? 0) / GUESTS_A_BEDROOM));
  return {
    bedrooms: Math.min(bedrooms, MAX_ROOMS),
    bathrooms: Math.min(given.bathrooms || 1, MAX_ROOMS),
    maxGuests: Math.min(given.maxGuests || usualGuests(bedrooms), MAX_GUESTS),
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
