import { z } from 'zod';

import { SYNC_ERRORS } from '../calendars/shapes';
import { id, instant } from '../shapes';

export const VENDORS = ['hostaway', 'beds24', 'smoobu'] as const;
export type Vendor = (typeof VENDORS)[number];

export const VENDOR_NAMES: Record<Vendor, string> = {
  hostaway: 'Hostaway',
  beds24: 'Beds24',
  smoobu: 'Smoobu',
};

/** Why an account could not be read. */
export const ACCOUNT_ERRORS = ['keyRefused', 'busy', 'down', 'unreachable', 'timedOut', 'damaged'] as const;
export type AccountError = (typeof ACCOUNT_ERRORS)[number];

/** A key as it is pasted, perhaps wrapped over lines or with invisible spaces. */
const pastedKey = z
  .string()
  .overwrite((pasted) => pasted.replace(/[\s\p{Cf}]/gu, ''))
  .max(2_000)
  .regex(/^[!-~]*$/, 'management.notAKey');

/** Hostaway's account ID and API key, Beds24's token or invite code alone, or Smoobu's key and secret. */
export const credentialsForm = z
  .object({ vendor: z.enum(VENDORS), key: pastedKey.min(1), secret: pastedKey.default('') })
  .refine(({ vendor, key }) => vendor !== 'hostaway' || /^\d*$/.test(key), {
    path: ['key'],
    error: 'management.notAnAccountId',
  })
  .refine(({ vendor, secret }) => vendor === 'beds24' || secret !== '', {
    path: ['secret'],
    error: 'management.noSecret',
  });
export type Credentials = z.infer<typeof credentialsForm>;

/** An account in management software. Its keys are never sent back. */
export const connectionShape = z.object({
  id,
  organisationId: id,
  vendor: z.enum(VENDORS),
  lastSyncAt: instant,
  lastError: z.enum(ACCOUNT_ERRORS).nullable(),
  listingCount: z.int(),
  linkedCount: z.int(),
});
export type Connection = z.infer<typeof connectionShape>;

export const listingShape = z.object({
  id,
  name: z.string(),
  address: z.string(),
  /** The property that gets its bookings. */
  link: z
    .object({
      propertyId: id,
      propertyName: z.string(),
      archived: z.boolean(),
      lastError: z.enum(SYNC_ERRORS).nullable(),
      /** The stays that have not ended. Null until the first sync. */
      stays: z.int().nullable(),
    })
    .nullable(),
  /** A property that seems to be the same place. */
  match: z.object({ id, name: z.string() }).nullable(),
});
export type Listing = z.infer<typeof listingShape>;

export const MAX_LISTINGS_AT_ONCE = 500;

export const listingImport = z.object({
  /** A listing without a property becomes a new one. */
  listings: z
    .array(z.object({ listingId: id, propertyId: id.nullable() }))
    .min(1)
    .max(MAX_LISTINGS_AT_ONCE, 'management.tooManyAtOnce'),
  /** For the new properties. */
  defaultCleanerId: id.nullish(),
});
export type ListingImport = z.infer<typeof listingImport>;

export const importOutcomeShape = z.object({
  imported: z.int(),
  /** The names of the listings that were left out, because they do not say where they are. */
  unplaced: z.array(z.string()),
});
export type ImportOutcome = z.infer<typeof importOutcomeShape>;
