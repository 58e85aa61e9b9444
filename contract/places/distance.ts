import type { Position } from '../shapes';

export const EARTH_RADIUS_METRES = 6_371_008.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The distance over the Earth's surface, by the haversine formula. */
export function metresBetween(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const TOWN_REACH_METRES = 30_000;

/** Whether both could be addresses of one town. */
export function inSameArea(first: Position, second: Position): boolean {
  return metresBetween(first, second) <= TOWN_REACH_METRES;
}
