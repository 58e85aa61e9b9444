import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { users } from '@/backend/src/database/schema/accounts';
import { saveProfile } from '@/backend/src/recruiting/profiles';
import { pathOf } from '@/contract/call';
import * as calls from '@/contract/calls';
import { accept, addCleaning } from '@/test/support/cleanings';
import { aPhoto, doJob } from '@/test/support/job-runs';
import { aRecruiter } from '@/test/support/recruiting';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

const distances = ({ cleaners }) => cleaners.map(({ name, distanceKm }) => `${name} ${distanceKm}`);

it('lists the listed cleaners within both radii, nearest first', async () => {
  const { aNeighbour, search, join } = await aRecruiter(backend);
  await aNeighbour('Far', 40);
  await aNeighbour('Near', 8);
  await aNeighbour('Too far', 55);
  await aNeighbour('Stays local', 12, { radiusKm: 10 });
  await aNeighbour('Hidden', 2, { listed: false });
  await join(await aNeighbour('Manager', 2), 'manager');

  expect(await search(5)).toEqual({ cleaners: [], total: 0, next: null });
  expect(distances(await search(10))).toEqual(['Near 8']);
  expect(distances(await search(50))).toEqual(['Near 8', 'Far 40']);
  for (const radiusKm of [4, 51]) await expect(search(radiusKm)).rejects.toMatchObject({ status: 400 });
});

it('measures east and west too, and across the date line', async () => {
  const { aNeighbour, search } = await aRecruiter(backend, 179.9);
  await aNeighbour('East', 0, { home: { town: '', lat: 38.71, lng: -179.9 } });
  await aNeighbour('West', 0, { home: { town: '', lat: 38.71, lng: 179.34 } });
  expect(distances(await search(50))).toEqual(['East 17', 'West 49']);
});

it('pages a crowd, and a request reaches all of it', async () => {
  const { property, search, sendRequest } = await aRecruiter(backend);
  const crowd = Array.from({ length: 60 }, (_, index) => ({
    phone: `+3519600001${index + 10}`,
    language: 'pt' as const,
    createdAt: backend.clock.now(),
  }));
  for (const { id } of await backend.ctx.db.insert(users).values(crowd).returning()) {
    await saveProfile(backend.ctx, id, {
      home: property,
      radiusKm: 5,
      languages: [],
      experience: null,
      listed: true,
    });
  }

  const first = await search(5);
  const second = await search(5, first.next);
  expect(second).toMatchObject({ total: 60, next: null });
  expect(new Set([...first.cleaners, ...second.cleaners].map(({ id }) => id)).size).toBe(60);
  expect(await sendRequest(5)).toMatchObject({ reached: 60 });
});

it('shows completed cleanings, and tells a cleaner how far their jobs are from home', async () => {
  const { owner, property, aNeighbour, search, join } = await aRecruiter(backend);
  const cleaner = await join(await aNeighbour('Ana', 12));
  const cleaning = await addCleaning(owner, property.id, { cleanerId: cleaner.membershipId });
  expect(await cleaner.call(calls.getDistancesFromHome)).toEqual({ [property.id]: 12 });

  await accept(cleaner, cleaning.id);
  await doJob(backend, cleaner, cleaning.id);
  expect((await search(20)).cleaners).toMatchObject([
    { completedCount: 1, membershipId: cleaner.membershipId },
  ]);
});

it('stores a home only to about a kilometre', async () => {
  const { aNeighbour } = await aRecruiter(backend);
  const cleaner = await aNeighbour('Ana', 0, { home: { town: '', lat: 12.345678, lng: -45.671234 } });
  expect((await cleaner.call(calls.getCleanerProfile)).profile.home).toEqual({
    town: '',
    lat: 12.35,
    lng: -45.67,
  });
});

it('keeps one photo, without where it was taken, and refuses what is not a photo', async () => {
  const { aNeighbour, search } = await aRecruiter(backend);
  const cleaner = await aNeighbour('Ana', 3);
  const upload = (bytes) => {
    const body = new FormData();
    body.append('file', new Blob([bytes]), 'me.jpg');
    const headers = { authorization: `Bearer ${cleaner.token}` };
    return fetch(backend.url + pathOf(calls.uploadProfilePhoto), { method: 'POST', headers, body });
  };
  const stored = async () =>
    (
      await readdir(join(backend.ctx.settings.MEDIA_DIR, 'users', cleaner.id), {
        recursive: true,
        withFileTypes: true,
      })
    )
      .filter((entry) => entry.isFile())
      .map(({ name }) => name);
  const takenAtHome = await sharp(await aPhoto())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 27/1' } })
    .toBuffer();

  await upload(await aPhoto());
  await upload(takenAtHome);
  expect((await upload('Just some words')).status).toBe(415);
  const served = await fetch(backend.url + (await search(5)).cleaners[0].photoPath);
  const { format, exif } = await sharp(await served.arrayBuffer()).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  expect(await stored()).toEqual(['thumbnail']);

  await cleaner.call(calls.removeProfilePhoto);
  expect(await stored()).toEqual([]);
  expect((await search(5)).cleaners).toMatchObject([{ photoPath: null }]);
});
