import { and, eq, inArray } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { CleanerProfile, ProfileInput } from '@/contract/recruiting/shapes';

import { jobsOf } from '../access/scopes';
import { notStarted } from '../database/cleaning-expressions';
import { cleanings } from '../database/schema/cleanings';
import type { StoredUpload } from '../database/schema/media';
import { properties } from '../database/schema/properties';
import { cleanerProfiles } from '../database/schema/recruiting';
import { fileKey, folderOf } from '../media/layout';
import { portraitPath } from '../media/portraits';
import { receiveUpload } from '../media/receive';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { transact } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { blurred, kmFrom, wholeKm } from './reach';

export async function findProfile(ctx: Context, userId: string): Promise<CleanerProfile | null> {
  const [row] = await ctx.db.select().from(cleanerProfiles).where(eq(cleanerProfiles.userId, userId));
  if (!row) return null;
  const { town, lat, lng, photo, ...answers } = row;
  return { ...answers, home: { town, lat, lng }, photoPath: portraitPath(ctx, photo) };
}

export async function saveProfile(
  ctx: Context,
  userId: string,
  { home, languages, ...answers }: ProfileInput,
): Promise<void> {
  const set = { ...answers, ...blurred(home), town: home.town, languages: [...new Set(languages)] };
  await ctx.db
    .insert(cleanerProfiles)
    .values({ ...set, userId })
    .onConflictDoUpdate({ target: cleanerProfiles.userId, set });
}

/** Replaces or removes the photo, and erases the one before. */
export async function setPhoto(ctx: Context, userId: string, photo: StoredUpload | null): Promise<void> {
  const theirs = eq(cleanerProfiles.userId, userId);
  const replaced = await transact(ctx, async (tx) => {
    const [before] = await tx.db.select().from(cleanerProfiles).where(theirs).for('no key update');
    await tx.db.update(cleanerProfiles).set({ photo }).where(theirs);
    return before?.photo;
  });
  if (replaced) await ctx.mediaStore.remove(replaced.folder);
}

export async function receivePhoto(ctx: Context, userId: string, request: FastifyRequest): Promise<void> {
  found(await findProfile(ctx, userId));
  const photo = await receiveUpload(ctx, request, folderOf('users', userId), { photoOnly: true });
  // A picture taken at home may carry the home's exact position.
  await ctx.mediaStore.remove(fileKey(photo.folder, 'original'));
  await setPhoto(ctx, userId, photo);
}

export async function distancesFromHome(ctx: Context, viewer: Viewer): Promise<Record<string, number>> {
  const profile = await findProfile(ctx, viewer.userId);
  if (!profile) return {};

  const awaiting = ctx.db
    .select({ id: cleanings.propertyId })
    .from(cleanings)
    .where(and(jobsOf(viewer), notStarted));
  const places = await ctx.db
    .select({ id: properties.id, km: kmFrom(profile.home, properties) })
    .from(properties)
    .where(inArray(properties.id, awaiting));
  return Object.fromEntries(places.map(({ id, km }) => [id, wholeKm(km)]));
}
