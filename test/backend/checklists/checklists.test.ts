import { describe, expect, test } from 'vitest';

import { editChecklist } from '@/backend/src/checklists/change';
import { dueTasksFor, markTasksDone } from '@/backend/src/checklists/due';
import { addRoom, addTask } from '@/backend/src/checklists/edits';
import { found } from '@/backend/src/platform/refusal';
import { transact } from '@/backend/src/platform/transaction';
import * as calls from '@/contract/calls';
import { MAX_SECTIONS, MAX_TASKS } from '@/contract/checklists/shapes';
import type { Language } from '@/contract/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';
import { translatorFor } from '@/locales/translator';

import { setChecklist } from '../../support/checklist';
import { aHost, type Host } from '../../support/host';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();
const host = await aHost(backend);
const { owner } = host;
const PLAIN = { frequency: 'every', photoRequired: false } as const;

async function aPlace(answers?: Parameters<Host['addProperty']>[0]) {
  const { id } = await host.addProperty(answers);
  const params = { propertyId: id };
  const rooms = async () => (await owner.call(calls.getChecklist, { params })).rooms;
  const tasks = async () => (await rooms()).flatMap((room) => room.tasks);
  const en = translatorFor('en');
  return {
    id,
    params,
    tasks,
    set: (wanted: Parameters<typeof setChecklist>[2]) => setChecklist(owner, id, wanted),
    roomId: async (name: string) =>
      found((await rooms()).find((room) => roomName(en, room.name) === name)).id,
    task: async (title: string) => found((await tasks()).find((task) => taskTitle(en, task.title) === title)),
    async read(language: Language = 'en') {
      const t = translatorFor(language);
      return Object.fromEntries(
        (await rooms()).map((room) => [
          roomName(t, room.name),
          room.tasks.map(({ title }) => taskTitle(t, title)),
        ]),
      );
    },
  };
}

describe('a new property', () => {
  test('has a section for each real room, and a handful of photos', async () => {
    const flat = await aPlace({ bedrooms: 2, bathrooms: 1 });
    expect(Object.keys(await flat.read())).toEqual([
      'Whole place',
      'Kitchen',
      'Bathroom',
      'Bedroom 1',
      'Bedroom 2',
      'Living room',
      'Before you leave',
    ]);
    const tasks = await flat.tasks();
    expect(tasks).toHaveLength(34);
    expect(tasks.filter((task) => task.photoRequired)).toHaveLength(5);
  });

  test('has pet tasks only where pets are allowed', async () => {
    const frequencies = async (petsAllowed: boolean) =>
      (await (await aPlace({ petsAllowed })).tasks()).map((task) => task.frequency);
    expect(await frequencies(true)).toContain('pet');
    expect(await frequencies(false)).not.toContain('pet');
  });

  test('still has its bed made if it is a studio', async () => {
    const studio = await (await aPlace({ bedrooms: 0 })).read();
    expect(studio).not.toHaveProperty('Bedroom');
    expect(studio['Living room']).toContain('Make the beds with fresh linen');
  });

  test('has work rooms and no photos if it is an office', async () => {
    const office = await aPlace({ kind: 'office', bedrooms: 2, bathrooms: 0 });
    expect(Object.keys(await office.read())).toEqual([
      'Whole place',
      'Kitchen',
      'Work room 1',
      'Work room 2',
      'Before you leave',
    ]);
    expect((await office.tasks()).filter((task) => task.photoRequired)).toEqual([]);
  });

  test('fits the limits at the largest size', async () => {
    expect(await (await aPlace({ bedrooms: 20, bathrooms: 20 })).read()).toHaveProperty('Bathroom 20');
  });
});

describe('editing', () => {
  test('tasks and rooms are moved, renamed and deleted', async () => {
    const flat = await aPlace();
    await flat.set({ Hall: ['Mat', 'Mirror'], Sauna: ['Benches'], Shed: ['Sweep'] });
    const task = async (title: string) => ({ ...flat.params, taskId: (await flat.task(title)).id });
    const room = async (name: string) => ({ ...flat.params, roomId: await flat.roomId(name) });

    await owner.call(calls.moveTask, {
      params: await task('Mirror'),
      body: { roomId: await flat.roomId('Sauna'), position: 0 },
    });
    await owner.call(calls.moveRoom, { params: await room('Sauna'), body: { position: 0 } });
    await owner.call(calls.renameRoom, { params: await room('Hall'), body: { name: ' Porch ' } });
    await owner.call(calls.deleteTask, { params: await task('Mat') });
    await owner.call(calls.deleteRoom, { params: await room('Shed') });

    expect(Object.entries(await flat.read())).toEqual([
      ['Sauna', ['Mirror', 'Benches']],
      ['Porch', []],
    ]);
  });

  test('a library task stays translated until it is reworded', async () => {
    const flat = await aPlace();
    const params = { ...flat.params, taskId: (await flat.task('Degrease the hob')).id };

    await owner.call(calls.editTask, { params, body: { title: 'Degrease the hob', photoRequired: true } });
    expect((await flat.read('de')).Küche?.[2]).toBe('Kochfeld entfetten');

    await owner.call(calls.editTask, { params, body: { title: 'Polish the Aga' } });
    expect((await flat.read('de')).Küche?.[2]).toBe('Polish the Aga');
    expect(await flat.task('Polish the Aga')).toMatchObject({ photoRequired: true, libraryKey: 'hob' });
  });

  test('a room or a task is not added twice, even by a double tap', async () => {
    const { params, roomId } = await aPlace();
    const body = { ...PLAIN, roomId: await roomId('Kitchen'), title: 'Oil the table' };
    const taps = await Promise.allSettled([1, 2].map(() => owner.call(calls.addTask, { params, body })));
    expect(taps.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await expect(owner.call(calls.addRoom, { params, body: { name: 'KUCHE' } })).rejects.toMatchObject({
      code: 'checklists.roomExists',
    });
  });

  test('another property’s room or task cannot be reached through this one', async () => {
    const [flat, other] = [await aPlace(), await aPlace()];
    const body = { ...PLAIN, roomId: await other.roomId('Kitchen'), title: 'Oil the table' };
    const taskId = (await other.task('Degrease the hob')).id;
    await expect(owner.call(calls.addTask, { params: flat.params, body })).rejects.toMatchObject({
      status: 404,
    });
    await expect(owner.call(calls.deleteTask, { params: { ...flat.params, taskId } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a full checklist names its limit', async () => {
    const { id, params, set, roomId } = await aPlace();
    await set({ Hall: [] });
    const task = { ...PLAIN, roomId: await roomId('Hall') };
    await transact(backend.ctx, (tx) =>
      editChecklist(tx, id, (rooms) => {
        for (let n = 0; n < MAX_TASKS; n++) addTask(rooms, { ...task, title: `Task ${n}` });
        for (let n = 1; n < MAX_SECTIONS; n++) addRoom(rooms, `Room ${n}`);
      }),
    );
    await expect(
      owner.call(calls.addTask, { params, body: { ...task, title: 'One more' } }),
    ).rejects.toMatchObject({ code: 'checklists.tooManyTasks', values: { limit: MAX_TASKS } });
    await expect(owner.call(calls.addRoom, { params, body: { name: 'One more' } })).rejects.toMatchObject({
      code: 'checklists.tooManyRooms',
    });
  });
});

describe('the library', () => {
  test('a task goes to every room of its kind, renamed or not', async () => {
    const { params, roomId, read } = await aPlace({ bathrooms: 2 });
    await owner.call(calls.renameRoom, {
      params: { ...params, roomId: await roomId('Bathroom 2') },
      body: { name: 'En suite' },
    });
    await owner.call(calls.addLibraryTask, { params, body: { key: 'drains' } });
    const rooms = await read();
    expect(rooms['Bathroom 1']).toContain('Clear hair from the drains');
    expect(rooms['En suite']).toContain('Clear hair from the drains');
  });

  test('an edited copy opens the room that it needs, ahead of locking up', async () => {
    const { params, read, task } = await aPlace();
    await owner.call(calls.addLibraryTask, {
      params,
      body: { key: 'plants', title: 'Water the lemon tree' },
    });
    expect(Object.entries(await read()).at(-2)).toEqual(['Outdoors', ['Water the lemon tree']]);
    expect(await task('Water the lemon tree')).toMatchObject({ frequency: 'weekly' });
  });

  test('a task that is already there takes the changes, and is not doubled', async () => {
    const { params, tasks } = await aPlace();
    await owner.call(calls.addLibraryTask, { params, body: { key: 'oven', frequency: 'weekly' } });
    await owner.call(calls.addLibraryTask, { params, body: { key: 'oven' } });
    expect((await tasks()).filter(({ libraryKey }) => libraryKey === 'oven')).toMatchObject([
      { frequency: 'weekly' },
    ]);
  });

  test('a skip is remembered, and can be taken back', async () => {
    const { params } = await aPlace();
    for (const [key, skipped] of [
      ['pool', true],
      ['pool', true],
      ['toys', true],
      ['toys', false],
    ] as const) {
      await owner.call(calls.skipLibraryTask, { params, body: { key, skipped } });
    }
    expect((await owner.call(calls.getChecklist, { params })).skippedKeys).toEqual(['pool']);
  });
});

describe('copying', () => {
  test('adds what is missing by title and room, keeps local edits, and says what it added', async () => {
    const [from, to] = [await aPlace(), await aPlace()];
    await from.set({ Hall: ['Sweep', 'Mirror'], Sauna: [{ title: 'Sweep', photoRequired: true }] });
    await to.set({ hall: [{ title: 'SWEEP.', frequency: 'weekly' }, 'Umbrellas'] });
    const copy = () =>
      owner.call(calls.copyChecklist, { params: to.params, body: { fromPropertyId: from.id } });

    expect((await copy()).added).toEqual([
      { room: 'hall', titles: ['Mirror'] },
      { room: 'Sauna', titles: ['Sweep'] },
    ]);
    expect(await to.tasks()).toMatchObject([
      { title: 'SWEEP.', frequency: 'weekly' },
      { title: 'Umbrellas' },
      { title: 'Mirror' },
      { title: 'Sweep', photoRequired: true },
    ]);
    expect((await copy()).added).toEqual([]);
  });

  test('knows a standard room or task in any language, and an only bathroom as the first', async () => {
    const [from, to] = [await aPlace(), await aPlace()];
    await from.set({ 'Casa de banho 1': ['Limpar o duche ou a banheira', 'Bidé'] });
    const { added } = await owner.call(calls.copyChecklist, {
      params: to.params,
      body: { fromPropertyId: from.id },
    });
    expect(added).toEqual([{ room: { key: 'bathroom', number: null }, titles: ['Bidé'] }]);
  });

  test('does not bring back a room that was only renamed', async () => {
    const [from, to] = [await aPlace(), await aPlace()];
    await owner.call(calls.renameRoom, {
      params: { ...to.params, roomId: await to.roomId('Kitchen') },
      body: { name: 'Galley' },
    });
    await owner.call(calls.addLibraryTask, { params: from.params, body: { key: 'kettle' } });
    const { added } = await owner.call(calls.copyChecklist, {
      params: to.params,
      body: { fromPropertyId: from.id },
    });
    expect(added).toEqual([{ room: 'Galley', titles: [{ key: 'kettle' }] }]);
  });

  test('a manager copies between their own properties only', async () => {
    const [mine, larger, other] = [await aPlace(), await aPlace({ bedrooms: 2 }), await aPlace()];
    const manager = await host.addManager([mine.id, larger.id]);
    const copy = (propertyId: string, fromPropertyId: string) =>
      manager.call(calls.copyChecklist, { params: { propertyId }, body: { fromPropertyId } });
    expect((await copy(mine.id, larger.id)).added).toMatchObject([{ room: { key: 'bedroom', number: 2 } }]);
    await expect(copy(mine.id, other.id)).rejects.toMatchObject({ status: 403 });
    await expect(copy(other.id, mine.id)).rejects.toMatchObject({ status: 403 });
  });
});

test('a weekly task is due from the seventh day at the property, and late work does not bring that forward', async () => {
  const flat = await aPlace({ timeZone: 'Pacific/Auckland' });
  await flat.set({
    Hall: ['Sweep', { title: 'Plants', frequency: 'weekly' }, { title: 'Bowls', frequency: 'pet' }],
  });
  const { id } = await flat.task('Plants');
  // In Auckland this is already 2 March.
  await transact(backend.ctx, (tx) => markTasksDone(tx, [id], new Date('2027-03-01T22:00Z')));
  await transact(backend.ctx, (tx) => markTasksDone(tx, [id], new Date('2027-02-20T22:00Z')));

  const due = await dueTasksFor(backend.ctx, [
    { id: 'sixth day', propertyId: flat.id, day: '2027-03-08', pet: true, baby: false },
    { id: 'seventh day', propertyId: flat.id, day: '2027-03-09', pet: false, baby: false },
  ]);
  expect(due.get('sixth day')?.map(({ title }) => title)).toEqual(['Sweep', 'Bowls']);
  expect(due.get('seventh day')?.map(({ title }) => title)).toEqual(['Sweep', 'Plants']);
});
