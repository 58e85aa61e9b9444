import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import * as calls from '@/contract/calls';
import { MEGABYTE } from '@/contract/media/shapes';
import { HOUR, MINUTE } from '@/contract/time';

import { START } from '../../support/backend';
import { aJobToday, aPhoto, aVideo, sha256, startUpload } from '../../support/job-runs';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();

const download = (path: string, range?: string) =>
  fetch(backend.url + path, { headers: range ? { range } : {} });
const bytesOf = async (reply: Response) => Buffer.from(await reply.arrayBuffer());
async function statusOf(path: string, range?: string) {
  const reply = await download(path, range);
  await bytesOf(reply);
  return reply.status;
}
const padded = (content: Buffer, bytes: number) => Buffer.concat([content], bytes);

async function checkedIn() {
  const setting = await aJobToday(backend);
  const { job, cleaner, params, organisationId } = setting;
  await job.checkIn(null);

  async function storedFiles() {
    const list = (folder) =>
      readdir(join(backend.ctx.settings.MEDIA_DIR, folder), { recursive: true, withFileTypes: true }).catch(
        () => [],
      );
    const entries = [...(await list(`organisations/${organisationId}`)), ...(await list('unfinished'))];
    return entries.filter((entry) => entry.isFile()).length;
  }
  return { ...setting, storedFiles, startUpload: () => startUpload(backend, cleaner, params.cleaningId) };
}

describe('an upload', () => {
  test('is kept byte for byte, with its hash, the server’s time and an upright thumbnail', async () => {
    const { job } = await checkedIn();
    const photo = await sharp(await aPhoto())
      .withExif({ IFD2: { DateTimeOriginal: '2020:01:01 10:00:00' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { media } = await job.upload(photo, { step: 'asFound' });

    expect(media).toMatchObject({
      kind: 'photo',
      step: 'asFound',
      sha256: sha256(photo),
      serverTimestamp: START,
    });
    const original = await download(media.path);
    expect(original.headers.get('content-type')).toBe('image/jpeg');
    expect(sha256(await bytesOf(original))).toBe(media.sha256);
    const thumbnail = await sharp(await bytesOf(await download(media.thumbnailPath))).metadata();
    expect(thumbnail.height).toBe(640);
    expect(thumbnail.exif).toBeUndefined();
  });

  test('that is repeated is stored once, with its first time', async () => {
    const { job, storedFiles } = await checkedIn();
    const [photo, mediaId] = [await aPhoto(), randomUUID()];
    await Promise.all([job.upload(photo, { mediaId }), job.upload(photo, { mediaId })]);
    backend.clock.advance(MINUTE);
    await job.upload(await aPhoto(), { mediaId });

    expect((await job.read()).media).toMatchObject([{ sha256: sha256(photo), serverTimestamp: START }]);
    expect(await storedFiles()).toBe(2);
  });

  test('that trickles in is still known for what it is', async () => {
    const { sending, reply, end } = (await checkedIn()).startUpload();
    const video = aVideo();
    sending.write(video.subarray(0, 3));
    await pause(100);
    sending.write(video.subarray(3));
    end();
    expect(await reply).toMatchObject({ media: { kind: 'video', sha256: sha256(video) } });
  });

  test('that breaks off leaves nothing behind', async () => {
    const { job, startUpload, storedFiles } = await checkedIn();
    const { sending } = startUpload();
    sending.write(aVideo(MEGABYTE));
    await expect.poll(storedFiles, { timeout: 10_000 }).toBe(1);
    sending.destroy();
    await expect.poll(storedFiles, { timeout: 10_000 }).toBe(0);
    expect((await job.read()).media).toEqual([]);
  });

  test('is not acknowledged while it cannot be stored, and succeeds later', async () => {
    const { job } = await checkedIn();
    const [photo, mediaId] = [await aPhoto(), randomUUID()];
    vi.spyOn(backend.ctx.log, 'error').mockReturnValueOnce();
    vi.spyOn(backend.ctx.mediaStore, 'save').mockRejectedValueOnce(new Error('No space left on device'));
    await expect(job.upload(photo, { mediaId })).rejects.toMatchObject({ status: 500 });
    expect((await job.read()).media).toEqual([]);
    expect((await job.upload(photo, { mediaId })).media.id).toBe(mediaId);
  });
});

describe('a file is refused, and nothing of it kept,', () => {
  test.each([
    ['text', async () => Buffer.from('not a photo'), 'media.notMedia'],
    ['empty', async () => Buffer.alloc(0), 'media.notMedia'],
    [
      'a drawing that could hold a script',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      'media.notMedia',
    ],
    ['a long PDF', async () => padded(Buffer.from('%PDF-1.7'), 8 * MEGABYTE), 'media.notMedia'],
    ['half a photo', async () => (await aPhoto()).subarray(0, 1200), 'media.damaged'],
  ])('when it is %s', async (_, make, code) => {
    const { job, storedFiles } = await checkedIn();
    await expect(job.upload(await make())).rejects.toMatchObject({ status: 415, code });
    expect(await storedFiles()).toBe(0);
  });

  test('when a photo is one byte over 25 MB, or far over', async () => {
    const { job, storedFiles } = await checkedIn();
    const photo = await aPhoto();
    for (const bytes of [25 * MEGABYTE + 1, 40 * MEGABYTE]) {
      await expect(job.upload(padded(photo, bytes))).rejects.toMatchObject({
        status: 413,
        code: 'media.photoTooLarge',
        values: { megabytes: 25 },
      });
    }
    expect(await storedFiles()).toBe(0);
    expect((await job.upload(padded(photo, 25 * MEGABYTE))).media.kind).toBe('photo');
  });

  test('when a video of no stated length runs past 200 MB', async () => {
    const { startUpload, storedFiles } = await checkedIn();
    const megabyte = aVideo(MEGABYTE);
    function upload(tail: string) {
      const { sending, reply, end } = startUpload();
      for (let count = 0; count < 200; count += 1) sending.write(megabyte);
      sending.write(tail);
      end();
      return reply;
    }
    expect(await upload('!')).toMatchObject({ code: 'media.videoTooLarge', values: { megabytes: 200 } });
    expect(await storedFiles()).toBe(0);
    expect(await upload('')).toMatchObject({ media: { kind: 'video' } });
  });
});

describe('a signed address', () => {
  test('serves the ranges that a video player asks for', async () => {
    const video = aVideo(10_000);
    const { path } = (await (await checkedIn()).job.upload(video)).media;

    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['9000-', 9000, 9999],
      ['-10', 9990, 9999],
    ] as const) {
      const reply = await download(path, `bytes=${range}`);
      expect([reply.status, reply.headers.get('content-range')]).toEqual([
        206,
        `bytes ${start}-${end}/10000`,
      ]);
      expect(await bytesOf(reply)).toEqual(video.subarray(start, end + 1));
    }
    expect(await statusOf(path, 'bytes=10000-')).toBe(416);
  });

  test('works for half an hour at least and an hour at most, and for its own file only', async () => {
    const { path, thumbnailPath } = (await (await checkedIn()).job.upload(await aPhoto())).media;
    const mixed = path.replace(/signature=.*/, thumbnailPath.match(/signature=.*/)[0]);
    expect(await statusOf(mixed)).toBe(403);

    backend.clock.advance(HOUR / 2);
    expect(await statusOf(path)).toBe(200);
    backend.clock.advance(HOUR / 2);
    expect(await statusOf(path)).toBe(403);
  });

  test('ends with the membership that it was given to', async () => {
    const { owner, cleaner, job, progress } = await checkedIn();
    const { media } = await job.upload(await aPhoto());
    await owner.call(calls.removeMember, { params: { membershipId: cleaner.membershipId } });

    expect(await statusOf(media.path)).toBe(403);
    expect(await statusOf((await progress()).media[0].path)).toBe(200);
  });
});

test('a phone that no longer has a file learns whether it arrived', async () => {
  const { job, cleaner, params } = await checkedIn();
  const { media } = await job.upload(await aPhoto());
  const ask = (mediaId: string) =>
    cleaner.call(calls.uploadJobMedia, { params: { ...params, mediaId }, query: { step: media.step } });

  expect(await ask(media.id)).toMatchObject({ media: { sha256: media.sha256 } });
  await expect(ask(randomUUID())).rejects.toMatchObject({ code: 'media.incomplete' });
});
