import * as Location from 'expo-location';

import type { Position } from '@/contract/shapes';

const GIVE_UP_AFTER = 10_000;

// A browser would otherwise answer with the first position that it ever found. Phones ignore `maximumAge`.
const FRESH_AND_EXACT = { accuracy: Location.Accuracy.High, maximumAge: 0 };

type Whereabouts =
  { position: Position; problem?: undefined } | { position: null; problem: 'denied' | 'unavailable' };

function inTime<Answer>(question: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer came in time.')), GIVE_UP_AFTER);
    void question.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Where the phone is now, or why that is not known. The user's permission and the fix each get ten seconds. */
export async function locate(): Promise<Whereabouts> {
  try {
    const { status } = await inTime(Location.requestForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return { position: null, problem: 'denied' };
    const { coords } = await inTime(Location.getCurrentPositionAsync(FRESH_AND_EXACT));
    return { position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { position: null, problem: 'unavailable' };
  }
}

/** Where the phone is, if the user has already allowed that to be known. It never asks. */
export async function locateIfAllowed(): Promise<Position | null> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => undefined);
  return permission?.granted ? (await locate()).position : null;
}
