import { and, between, type Column, type SQL, sql } from 'drizzle-orm';

import { EARTH_RADIUS_METRES } from '@/contract/places/distance';
import type { Position } from '@/contract/shapes';

type Placed = Record<keyof Position, Column>;

const DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = EARTH_RADIUS_METRES / 1000;

/** The most that `blurred` moves a position. */
export const BLUR_KM = 0.8;

/** Rounds to a hundredth of a degree, which is about a kilometre. */
export function blurred({ lat, lng }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** A distance from a blurred position is only good to the kilometre. */
export function wholeKm(km: number): number {
  return Math.max(1, Math.round(km));
}

/** The haversine distance to each row. */
export function kmFrom({ lat, lng }: Position, rows: Placed): SQL<number> {
  return sql`${2 * EARTH_RADIUS_KM}::float8 * asin(least(1, sqrt(
    sin(radians(${rows.lat} - ${lat}) / 2) ^ 2 +
    ${Math.cos(lat * DEGREE)}::float8 * cos(radians(${rows.lat})) * sin(radians(${rows.lng} - ${lng}) / 2) ^ 2)))`;
}

/** A box around a circle, which lets an index leave out nearly all rows before any is measured. */
export function boxAround({ lat, lng }: Position, km: number, rows: Placed): SQL | undefined {
  const high = km / EARTH_RADIUS_KM / DEGREE;
  const wide = high / Math.cos(Math.min(90, Math.abs(lat) + high) * DEGREE);
  const crossesDateLine = Math.abs(lng) + wide > 180;
  return and(
    between(rows.lat, lat - high, lat + high),
    crossesDateLine ? undefined : between(rows.lng, lng - wide, lng + wide),
  );
}
