import * as Location from 'expo-location';

import type { Position } from '@/contract/shapes';

const GIVE_UP_AFTER = 10_000;

// A browser would otherwise answer with the first position that it ever found. Phones ignore `maximumAge`.
const FRESH_AND_EXACT = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export type Whereabouts =
  { position: Position; problem?: undefined } | { position: null; problem: 'denied' | 'unavailable' };

const UNAVAILABLE: Whereabouts = { position: null, problem: 'unavailable' };

async function askThePhone(): Promise<Whereabouts> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return { position: null, problem: 'denied' };
  const { coords } = await Location.getCurrentPositionAsync(FRESH_AND_EXACT);
  return { position: { lat: coords.latitude, lng: coords.longitude } };
}

/** Where the phone is now, or why that is not known. It asks for permission, and answers within ten seconds. */
export function locate(): Promise<Whereabouts> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(UNAVAILABLE), GIVE_UP_AFTER);
    void askThePhone()
      .then(resolve, () => resolve(UNAVAILABLE))
      .finally(() => clearTimeout(timer));
  });
}

/** Where the phone is, if the user has already allowed that to be known. It never asks. */
export async function locateIfAllowed(): Promise<Position | null> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => undefined);
  return permission?.granted ? (await locate()).position : null;
}
