import { createHash } from 'node:crypto';

import { fileTypeFromBuffer } from 'file-type';

import { found, Refusal } from '@/backend/src/platform/refusal';
import type { User } from '@/contract/accounts/shapes';
import { pathOf } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { Action } from '@/contract/job-runs/actions';
import { withDeeds, withMedia } from '@/contract/job-runs/reducer';
import { givesEntryCode, placeOfCheckIn } from '@/contract/job-runs/rules';
import type { Media } from '@/contract/media/shapes';
import { metresBetween } from '@/contract/places/distance';
import { after, atLocalTime, shiftDay } from '@/contract/time';

import type { AddRoute } from './route';
import { type View, viewOf, viewsWhere } from './views';
import { type World, ZONE } from './world';

/** Returns the job's new revision. */
function perform(world: World, user: User, cleaningId: string, { id, work, ageMs }: Action): number {
  const cleaning = world.jobOf(user, cleaningId);
  const at = after(world.clock.now(), -ageMs);
  const dated = { cleaningId, at, receivedAt: null };
  if (work.type === 'checkIn') {
    const where = placeOfCheckIn(work.position, { ...world.placeOf(cleaning), positionExact: true });
    world.apply({ ...work, ...dated, ...where }, user.id);
  }
  if (work.type === 'undoCheckIn') world.apply({ ...work, cleaningId }, user.id);
  if (work.type === 'finish') world.apply({ ...work, ...dated, conditionScore: work.score }, user.id);
  return world.record(withDeeds(viewOf(world, cleaning), [{ id, work, madeAt: at.getTime() }]));
}

export function addJobRoutes(on: AddRoute, world: World): void {
  const files = new Map<string, Buffer>();
  const jobOf = (user: User, cleaningId: string): View => viewOf(world, world.jobOf(user, cleaningId));

  on(calls.getJob, ({ user, params }) => jobOf(user, params.cleaningId));
  on(calls.listJobsAhead, ({ user }) => viewsWhere(world, ({ cleanerId }) => cleanerId === user.id));

  on(calls.measureJobDistance, ({ user, params, body }) => ({
    metres: metresBetween(body, world.placeOf(world.jobOf(user, params.cleaningId))),
  }));

  on(calls.getJobProgress, ({ params }) => {
    const view = viewOf(world, found(world.cleanings.get(params.cleaningId)));
    return { ...view, ...view.checklist, propertyId: view.property.id, timeZone: ZONE, addenda: [] };
  });

  on(calls.readJobEntryCode, ({ user, params }) => {
    const job = jobOf(user, params.cleaningId);
    const now = world.clock.now();
    if (!givesEntryCode(job, now)) throw new Refusal(403, 'server.forbidden');
    const validForMs = atLocalTime(shiftDay(job.day, 1), '00:00', ZONE).getTime() - now.getTime();
    return { code: world.placeOf({ propertyId: job.property.id }).entryCode, validForMs };
  });

  on(calls.recordJobActions, ({ user, params, body: { actions } }) => ({
    revision: Math.max(...actions.map((action) => perform(world, user, params.cleaningId, action))),
    results: actions.map(({ id }) => ({ id, late: false, refusal: null })),
  }));

  on(calls.uploadJobMedia, async ({ user, params, query, request }) => {
    const bytes = await found(await request.file()).toBuffer();
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    files.set(sha256, bytes);
    const path = `${pathOf(calls.getFile)}?ticket=${sha256}&signature=`;
    const isVideo = (await fileTypeFromBuffer(bytes))?.mime.startsWith('video/');
    const media: Media = {
      id: params.mediaId,
      kind: isVideo ? 'video' : 'photo',
      step: query.step,
      taskId: query.taskId ?? null,
      serverTimestamp: world.clock.now().toISOString(),
      sha256,
      path,
      thumbnailPath: isVideo ? null : path,
    };
    return { media, late: false, revision: world.record(withMedia(jobOf(user, params.cleaningId), media)) };
  });

  on(calls.getFile, ({ query }) => found(files.get(query.ticket)));
}
