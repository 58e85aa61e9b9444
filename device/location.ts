import * as Location from 'expo-location';

import { ON_SITE_METRES } from '@/contract/job-runs/rules';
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

function positionOf({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Where the phone is now, or why that is not known. The user's permission and the fix each get ten seconds. */
export async function locate({ withinMetres = ON_SITE_METRES } = {}): Promise<Whereabouts> {
  try {
    const { status } = await inTime(Location.requestForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return { position: null, problem: 'denied' };
    const fix = await inTime(Location.getCurrentPositionAsync(FRESH_AND_EXACT));
    // With precise location off, a fix is kilometres out and would put somebody at the door off-site.
    if ((fix.coords.accuracy ?? 0) > withinMetres) return { position: null, problem: 'unavailable' };
    return { position: positionOf(fix) };
  } catch {
    return { position: null, problem: 'unavailable' };
  }
}

/** Where the phone is, if the user has already allowed that to be known. It never asks. */
export async function locateIfAllowed(): Promise<Position | null> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => undefined);
  if (!permission?.granted) return null;
  const fix = Location.getCurrentPositionAsync({ ...FRESH_AND_EXACT, mayShowUserSettingsDialog: false });
  return inTime(fix).then(positionOf, () => null);
}
