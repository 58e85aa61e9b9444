import type { Directions } from '@/contract/job-runs/shapes';
import { addressLine } from '@/locales/common-words';

import type { PropertyRow } from '../database/schema/properties';

/** A position that is only the town's would lead to its centre, so the map app then looks the street up. */
export function directionsTo({ lat, lng, positionExact, street, town }: PropertyRow): Directions {
  const destination = positionExact
    ? `${lat.toFixed(6)},${lng.toFixed(6)}`
    : encodeURIComponent(addressLine({ street, town }));
  return {
    ios: `https://maps.apple.com/?daddr=${destination}`,
    android: `geo:0,0?q=${destination}`,
    web: `https://www.openstreetmap.org/directions?to=${destination}`,
  };
}
