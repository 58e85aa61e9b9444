// Fields that vendors share. One that is absent or makes no sense is undefined, and spoils nothing else.

import { z } from 'zod';

import { MAX_ENTRY_GUESTS } from '@/contract/calendars/shapes';
import { clockTime, day, position, type Position, text } from '@/contract/shapes';

export function maybe<Shape extends z.ZodType>(shape: Shape): z.ZodCatch<z.ZodOptional<Shape>> {
  return shape.optional().catch(undefined);
}

const numeric = z.union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())]);

/** Midnight, as 00:00 or 24:00, is how these systems say "any time". */
const timeOfDay = clockTime.refine((time) => time !== '00:00');

export const identifier = z.union([z.int(), z.string().regex(/^\d+$/)]).transform(String);
export const words = maybe(text(1_000).min(1));
export const date = maybe(day);
export const count = maybe(numeric.pipe(z.number().min(0).max(1_000)).transform(Math.ceil));
export const coordinate = maybe(numeric);

export const time = maybe(
  z
    .string()
    .transform((given) =>
      given
        .trim()
        .replace(/^\d:/, '0$&')
        .replace(/(?<=:\d\d):\d\d$/, ''),
    )
    .pipe(timeOfDay),
);

export const wholeHour = maybe(
  numeric.transform((hour) => `${String(hour).padStart(2, '0')}:00`).pipe(timeOfDay),
);

/** A listing that was never put on the map stands at 0, 0. */
export function positionAt(lat?: number, lng?: number): Position | undefined {
  return lat || lng ? position.safeParse({ lat, lng }).data : undefined;
}

export function guestsOf(adults = 0, children = 0): number | null {
  return Math.min(adults + children, MAX_ENTRY_GUESTS) || null;
}
