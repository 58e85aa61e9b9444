import { z } from 'zod';

import { clockTime, id, position, text } from '../shapes';
import { memberRole } from '../teams/shapes';

export const propertyKind = z.enum(['rental', 'home', 'office']);
export type PropertyKind = z.infer<typeof propertyKind>;

export const MAX_ROOMS = 20;
export const MAX_GUESTS = 50;
export const MAX_BACKUPS = 10;
export const DURATION_STEP = 15;
export const MAX_DURATION = 12 * 60;

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** All that an organiser says about a property. */
export const propertyDetails = z.object({
  kind: propertyKind,
  name: text(80).min(1),
  clientName: text(80),
  cleanerNotes: text(2_000),
  street: text(200),
  town: text(120).min(1, 'properties.noTown'),
  ...position.shape,
  /** False while the position is only the town's. */
  positionExact: z.boolean(),
  timeZone: z.string().max(60).refine(isTimeZone, 'properties.badTimeZone'),
  /** In an office, its work rooms. A studio has none. */
  bedrooms: z.int().min(0).max(MAX_ROOMS),
  bathrooms: z.int().min(0).max(MAX_ROOMS),
  maxGuests: z.int().min(0).max(MAX_GUESTS),
  petsAllowed: z.boolean(),
  checkoutTime: clockTime,
  checkInTime: clockTime,
  durationMin: z.int().min(DURATION_STEP).max(MAX_DURATION),
});
export type PropertyDetails = z.infer<typeof propertyDetails>;

/** What a manager may change too. The rest, the position that check-ins are judged by above all, is for owners. */
export const managersDetails = propertyDetails.pick({ cleanerNotes: true, durationMin: true });

const addressShape = propertyDetails
  .pick({ street: true, town: true, lat: true, lng: true, positionExact: true, timeZone: true })
  .partial({ timeZone: true });
export type Address = z.infer<typeof addressShape>;

/** The five questions that a new property starts from. */
export const propertyAnswers = propertyDetails
  .pick({
    kind: true,
    name: true,
    clientName: true,
    bedrooms: true,
    bathrooms: true,
    maxGuests: true,
    checkoutTime: true,
    checkInTime: true,
    petsAllowed: true,
  })
  .extend({ address: addressShape });

export const USUAL_TIMES = { checkoutTime: '11:00', checkInTime: '16:00' };

const { shape } = propertyDetails;

/** The zone follows from the position, and the duration from the size, unless they are given. */
export const newProperty = propertyDetails.partial({ timeZone: true, durationMin: true }).extend({
  kind: shape.kind.default('rental'),
  clientName: shape.clientName.default(''),
  cleanerNotes: shape.cleanerNotes.default(''),
  checkoutTime: clockTime.default(USUAL_TIMES.checkoutTime),
  checkInTime: clockTime.default(USUAL_TIMES.checkInTime),
  defaultCleanerId: id.optional(),
});
export type NewProperty = z.infer<typeof newProperty>;

export const propertyCleaners = z.object({
  defaultCleanerId: id.nullable(),
  /** In the order in which they are asked. */
  backupCleanerIds: z.array(id).max(MAX_BACKUPS),
});
export type PropertyCleaners = z.infer<typeof propertyCleaners>;

export const propertyShape = propertyDetails.extend({
  ...propertyCleaners.shape,
  id,
  organisationId: id,
  timeZone: z.string(),
  archived: z.boolean(),
  /** The reader's role and membership in the property's organisation. */
  role: memberRole,
  membershipId: id,
});
export type Property = z.infer<typeof propertyShape>;
