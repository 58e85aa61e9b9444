import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import type { Person } from '@/dev/api-client';
import { jobClient } from '@/dev/job-client';
import { addCleaning, aJob, readCleaning, readOffer } from '@/test/support/cleanings';
import { aHost } from '@/test/support/host';
import { inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';
import { connectSocket } from '@/test/support/socket';

const backend = await backendForFile();

const remove = (organiser: Person, { membershipId }: { membershipId: string }) =>
  organiser.call(calls.removeMember, { params: { membershipId } });
const leave = (person: Person, organisationId: string) =>
  person.call(calls.leaveOrganisation, { params: { organisationId } });
const kindsTold = async (person: Person) => (await inboxOf(person)).map(({ kind }) => kind);

describe('removing a member', () => {
  it('ends their access and socket, clears their places and frees their jobs', async () => {
    const { owner, cleaner, property, cleaning, addProperty, setCleaners } = await aJob(backend);
    const studio = await addProperty();
    await setCleaners(studio.id, null, [cleaner.membershipId]);
    const { socket } = await connectSocket(backend.url, cleaner.token);

    await remove(owner, cleaner);

    await expect(readOffer(cleaner, cleaning.id)).rejects.toMatchObject({ status: 403 });
    await expect.poll(() => socket.connected).toBe(false);
    expect(await readCleaning(owner, cleaning.id)).toMatchObject({ status: 'pending', cleaner: null });
    for (const { id: propertyId } of [property, studio]) {
      expect(await owner.call(calls.getProperty, { params: { propertyId } })).toMatchObject({
        defaultCleanerId: null,
        backupCleanerIds: [],
      });
    }
    expect(await kindsTold(cleaner)).toContain('removedFromTeam');
  });

  it('leaves a started job as it is, and tells the owner which codes they have seen', async () => {
    const { owner, cleaner, property, cleaning, params, addProperty } = await aJob(backend);
    for (const { id: propertyId } of [property, await addProperty({ name: 'Pine Cottage' })]) {
      await owner.call(calls.setEntryCode, {
        params: { propertyId },
        body: { code: `Key box ${propertyId.slice(0, 4)}` },
      });
    }
    backend.clock.set('2027-03-10T11:00:00Z');
    await cleaner.call(calls.readJobEntryCode, { params, body: { purpose: 'view' } });
    await jobClient(backend, cleaner, cleaning.id).checkIn(null);

    await remove(owner, cleaner);

    expect(await readCleaning(owner, cleaning.id)).toMatchObject({
      status: 'in_progress',
      cleaner: { name: 'Inês Carvalho', status: 'removed' },
    });
    const warning = (await inboxOf(owner)).find(({ kind }) => kind === 'codesSeen');
    expect(warning).toMatchObject({ personName: 'Inês Carvalho', count: 1 });
    expect(JSON.stringify(warning)).toContain('Harbour Loft');
  });

  it('lets a manager remove only cleaners who work nowhere else', async () => {
    const { owner, cleaner, addProperty, addCleaner, addManager, setCleaners } = await aJob(backend);
    const studio = await addProperty();
    const [manager, marek] = [await addManager([studio.id]), await addCleaner()];
    await setCleaners(studio.id, marek.membershipId);

    await remove(manager, marek);
    for (const other of [cleaner, owner])
      await expect(remove(manager, other)).rejects.toMatchObject({ status: 403 });
  });

  it('leaves one owner when two remove each other at once', async () => {
    const host = await aHost(backend);
    const partner = await host.addCleaner();
    await host.setRole(partner.membershipId, 'owner');

    const outcomes = await Promise.allSettled([remove(host.owner, partner), remove(partner, host.owner)]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('leaves them nothing when they are made the default at the same moment', async () => {
    const host = await aHost(backend);
    const { id: propertyId } = await host.addProperty();
    const cleaning = await addCleaning(host.owner, propertyId);
    const ines = await host.addCleaner();

    await Promise.allSettled([host.setCleaners(propertyId, ines.membershipId), remove(host.owner, ines)]);

    expect(
      (await host.owner.call(calls.getProperty, { params: { propertyId } })).defaultCleanerId,
    ).toBeNull();
    expect((await readCleaning(host.owner, cleaning.id)).cleaner).toBeNull();
  });

  it('lets them be invited again', async () => {
    const host = await aHost(backend);
    const ines = await host.addCleaner();
    await remove(host.owner, ines);
    await host.join(ines);

    expect((await ines.call(calls.listOrganisations)).organisations).toMatchObject([{ name: 'Tagus Stays' }]);
  });
});

describe('leaving', () => {
  it('tells the owner, with the jobs that now need a cleaner', async () => {
    const { owner, cleaner, organisationId } = await aJob(backend);
    await leave(cleaner, organisationId);

    expect(await kindsTold(owner)).toEqual(expect.arrayContaining(['memberLeft', 'needsCleaner']));
  });

  it('waits until a founder has handed over, who can then start afresh', async () => {
    const { owner, organisationId, addCleaner, setRole } = await aHost(backend);
    await expect(leave(owner, organisationId)).rejects.toMatchObject({ code: 'offboarding.lastOwner' });

    await setRole((await addCleaner()).membershipId, 'owner');
    await expect(owner.call(calls.closeOrganisation, { params: { organisationId } })).rejects.toMatchObject({
      code: 'offboarding.otherOwners',
    });
    await leave(owner, organisationId);

    expect((await owner.call(calls.createOrganisation, { body: {} })).id).not.toBe(organisationId);
  });
});
