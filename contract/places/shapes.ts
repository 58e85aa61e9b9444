import { z } from 'zod';

import { position } from '../shapes';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export const townShape = position.extend({
  name: z.string(),
  /** Its usual English name, where the search found it by another. */
  alsoCalled: z.string().nullable(),
  /** A state's or a canton's letters, in countries that write them. */
  region: z.string().nullable(),
  /** A city close by, to tell towns of one name apart. */
  near: z.string().nullable(),
  /** In the reader's language. */
  country: z.string(),
  timeZone: z.string(),
});
export type Town = z.infer<typeof townShape>;

export const streetAddressShape = position.extend({
  /** With the house number. */
  street: z.string(),
  town: z.string(),
});
export type StreetAddress = z.infer<typeof streetAddressShape>;
