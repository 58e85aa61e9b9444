import { expect, it } from 'vitest';

import { codeLog, entryCodes } from '@/backend/src/database/schema/entry-codes';
import { propertiesWithCodeSeenBy } from '@/backend/src/entry-codes/log';
import * as calls from '@/contract/calls';
import { atLocalTime, DAY, MINUTE } from '@/contract/time';

import { addCleaning, aJob } from '../../support/cleanings';
import { aHost } from '../../support/host';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();
const CODE = 'Gate #4817';

const setCode = (owner, { id: propertyId }, code = CODE) =>
  owner.call(calls.setEntryCode, { params: { propertyId }, body: { code } });
const readForJob = (cleaner, { id: cleaningId }, purpose = 'view') =>
  cleaner.call(calls.readJobEntryCode, { params: { cleaningId }, body: { purpose } });
const readLog = (owner, { id: propertyId }, query = {}) =>
  owner.call(calls.listCodeLog, { params: { propertyId }, query });

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'gives the code for exactly the job’s day in %s',
  async (timeZone) => {
    const { owner, addCleaner, addProperty } = await aHost(backend);
    const cleaner = await addCleaner();
    const property = await addProperty({ timeZone, defaultCleanerId: cleaner.membershipId });
    const job = await addCleaning(owner, property.id, { day: '2027-03-10' });
    await setCode(owner, property);

    const readAt = (day, time) => {
      backend.clock.set(atLocalTime(day, time, timeZone));
      return readForJob(cleaner, job);
    };
    const refusal = { status: 403, code: 'entryCodes.notToday' };

    await expect(readAt('2027-03-09', '23:59')).rejects.toMatchObject(refusal);
    expect(await readAt('2027-03-10', '00:00')).toEqual({ code: CODE, validForMs: DAY });
    expect(await readAt('2027-03-10', '23:59')).toEqual({ code: CODE, validForMs: MINUTE });
    await expect(readAt('2027-03-11', '00:00')).rejects.toMatchObject(refusal);
    await expect(readAt('2027-03-11', '00:01')).rejects.toMatchObject(refusal);
  },
);

it('logs every read as what it was', async () => {
  const { owner, cleaner, property, cleaning } = await aJob(backend, { day: '2027-03-01' });
  await setCode(owner, property);
  await readForJob(cleaner, cleaning, 'offlineCopy');
  await readForJob(cleaner, cleaning);
  expect(await owner.call(calls.revealEntryCode, { params: { propertyId: property.id } })).toEqual({
    code: CODE,
  });

  expect((await readLog(owner, property)).items.map(({ kind, person }) => `${kind} ${person.name}`)).toEqual([
    'view Olivia Hart',
    'view Inês Carvalho',
    'offlineCopy Inês Carvalho',
    'change Olivia Hart',
  ]);
});

it('pages a long log without a gap or an empty last page', async () => {
  const { owner, cleaner, property, cleaning } = await aJob(backend, { day: '2027-03-01' });
  await setCode(owner, property);
  await Promise.all(Array.from({ length: 99 }, () => readForJob(cleaner, cleaning)));

  const first = await readLog(owner, property);
  const second = await readLog(owner, property, { before: first.next });
  expect(new Set([...first.items, ...second.items].map(({ sequence }) => sequence)).size).toBe(100);
  expect(second.next).toBeNull();
});

it('gives no code for a job that is cancelled, or given to another', async () => {
  const { owner, cleaner, property, cleaning, params } = await aJob(backend, { day: '2027-03-01' });
  await setCode(owner, property);
  await owner.call(calls.cancelCleaning, { params });
  await expect(readForJob(cleaner, cleaning)).rejects.toMatchObject({ code: 'entryCodes.cancelled' });

  await owner.call(calls.restoreCleaning, { params });
  await owner.call(calls.changeCleaner, { params, body: { cleanerId: owner.membershipId } });
  await expect(readForJob(cleaner, cleaning)).rejects.toMatchObject({ status: 403 });
});

it('gives a manager the code only as the cleaner of a job', async () => {
  const { owner, addManager, property, cleaning, params } = await aJob(backend, { day: '2027-03-01' });
  const manager = await addManager([property.id]);
  await setCode(owner, property);
  await expect(readForJob(manager, cleaning)).rejects.toMatchObject({ status: 403 });

  await manager.call(calls.changeCleaner, { params, body: { cleanerId: manager.membershipId } });
  expect(await readForJob(manager, cleaning)).toMatchObject({ code: CODE });
});

it('tells the cleaner that the code is new, and neither stores nor sends it in the clear', async () => {
  const { owner, cleaner, property } = await aJob(backend);
  await setCode(owner, property);
  await backend.sweep();

  const inbox = await cleaner.call(calls.listNotices, { query: {} });
  const { db } = backend.ctx;
  expect(JSON.stringify(inbox)).toContain('entryCodeChanged');
  expect(
    JSON.stringify([inbox, backend.sms, await db.select().from(entryCodes), await db.select().from(codeLog)]),
  ).not.toContain(CODE);
});

it('knows which doors a cleaner could still open, also where the same code is used twice', async () => {
  const { owner, cleaner, property, cleaning, addProperty } = await aJob(backend, { day: '2027-03-01' });
  const [sameCode, otherCode] = [await addProperty(), await addProperty()];
  await Promise.all([setCode(owner, property), setCode(owner, sameCode), setCode(owner, otherCode, '9999')]);
  await readForJob(cleaner, cleaning);
  const seen = async () => (await propertiesWithCodeSeenBy(backend.ctx, cleaner.membershipId)).sort();

  expect(await seen()).toEqual([property.id, sameCode.id].sort());
  await setCode(owner, property, '1111');
  expect(await seen()).toEqual([sameCode.id]);
});
