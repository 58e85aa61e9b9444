import { z } from 'zod';

export const id = z.uuid();

/** A moment, as ISO 8601 in UTC. */
export const instant = z.iso.datetime();

/** A calendar date at the property, `2027-03-10`. */
export const day = z.iso.date();

/** A time on the property's clock, `11:00`. */
export const clockTime = z.iso.time({ precision: -1 });

export const position = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof position>;

export const language = z.enum(['en', 'fr', 'es', 'de', 'it', 'pt']);
export type Language = z.infer<typeof language>;

/** The reply of a write that has nothing to tell. */
export const nothing = z.object({});

// PostgreSQL stores neither NUL nor half of a surrogate pair, and a paste can bring both.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

/** Typed text, trimmed. It may be empty: add `.min(1)` where it may not. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').normalize().trim())
    .max(maxLength);
}

/** The body of every error reply. `code` names a sentence in `locales/`, and `values` fill it in. */
export const refusalShape = z.object({
  code: z.string(),
  message: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type RefusalBody = z.infer<typeof refusalShape>;

/** A place in a list, in a query. */
export const listPlace = z.coerce.number<number>().pipe(z.int32().min(0));
