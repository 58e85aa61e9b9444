import { z } from 'zod';

import { propertyKind } from '../properties/shapes';
import { id, instant, language, position, text } from '../shapes';

export const MAX_RADIUS_KM = 50;
export const radiusKm = z.int().min(5).max(MAX_RADIUS_KM);

export const experience = z.enum(['starting', 'some', 'seasoned']);
export type Experience = z.infer<typeof experience>;

export const profileInput = z.object({
  /** `town` is empty where the position came from the phone. */
  home: z.object({ ...position.shape, town: text(200) }, 'recruiting.noHome'),
  radiusKm,
  languages: z.array(language).max(language.options.length),
  experience: experience.nullable(),
  /** Shown to organisers nearby, and told of their requests. */
  listed: z.boolean(),
});
export type ProfileInput = z.infer<typeof profileInput>;

export const profileShape = profileInput.extend({ photoPath: z.string().nullable() });
export type CleanerProfile = z.infer<typeof profileShape>;

/** A cleaner as organisers see them before hiring. Their position is rounded, and there is no number. */
const nearbyCleanerShape = profileShape.pick({ languages: true, experience: true, photoPath: true }).extend({
  ...position.shape,
  id,
  name: z.string().nullable(),
  distanceKm: z.int(),
  completedCount: z.int(),
  /** Null unless they are in the property's team. */
  membershipId: id.nullable(),
});
export type NearbyCleaner = z.infer<typeof nearbyCleanerShape>;

export const nearbyShape = z.object({
  cleaners: z.array(nearbyCleanerShape),
  total: z.int(),
  next: z.int().nullable(),
});
export type Nearby = z.infer<typeof nearbyShape>;

export const replyShape = z.object({
  threadId: id,
  propertyId: id,
  /** An interested cleaner who leaves the thread has withdrawn. */
  status: z.enum(['interested', 'withdrawn', 'hired', 'declined']),
  cleaner: nearbyCleanerShape,
});
export type Reply = z.infer<typeof replyShape>;

export const requestInput = z.object({ radiusKm, message: text(1_000) });
export type RequestInput = z.infer<typeof requestInput>;

export const requestStatus = z.enum(['open', 'filled', 'closed']);

export const requestShape = requestInput.extend({
  id,
  status: requestStatus,
  createdAt: instant,
  replies: z.array(replyShape),
});
export type RecruitRequest = z.infer<typeof requestShape>;

/** A request as cleaners see it: the town, and nothing that would lead to the door. */
export const openingShape = z.object({
  id,
  organisationName: z.string(),
  town: z.string(),
  kind: propertyKind,
  bedrooms: z.int(),
  bathrooms: z.int(),
  distanceKm: z.int(),
  message: z.string(),
  createdAt: instant,
  /** Null until the reader has shown interest. */
  threadId: id.nullable(),
});
export type Opening = z.infer<typeof openingShape>;
