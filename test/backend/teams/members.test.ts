import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { newPhone } from '@/test/support/backend';
import { accept, addCleaning } from '@/test/support/cleanings';
import { aHost } from '@/test/support/host';
import { doJob } from '@/test/support/job-runs';
import { inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';
import { connectSocket } from '@/test/support/socket';

const backend = await backendForFile();

describe('organisations', () => {
  it('makes one of a person’s own, under their name, however often it is asked for', async () => {
    const olivia = await backend.signIn();
    await Promise.all([1, 2, 3].map(() => olivia.call(calls.createOrganisation, { body: {} })));

    expect((await olivia.call(calls.listOrganisations)).organisations).toMatchObject([
      { name: 'Olivia Hart', role: 'owner', own: true, lastOwner: true },
    ]);
  });

  it('lists each with the role there and the properties that it covers', async () => {
    const [host, firm] = [await aHost(backend), await aHost(backend, {}, 'Bright Cleaning')];
    const [loft] = [await host.addProperty(), await host.addProperty()];
    await host.join(firm.owner, 'manager', [loft.id]);
    await host.owner.call(calls.renameOrganisation, {
      params: { organisationId: host.organisationId },
      body: { name: ' Tejo Stays ' },
    });

    expect((await firm.owner.call(calls.listOrganisations)).organisations).toMatchObject([
      { name: 'Bright Cleaning', role: 'owner', own: true, propertyCount: 0 },
      { name: 'Tejo Stays', role: 'manager', own: false, propertyCount: 1 },
    ]);
  });
});

describe('roles', () => {
  it('changes a manager’s properties at once, and ends their socket', async () => {
    const host = await aHost(backend);
    const [loft, studio] = [await host.addProperty(), await host.addProperty()];
    const manager = await host.addManager([loft.id]);
    const { socket } = await connectSocket(backend.url, manager.token);

    await host.setRole(manager.membershipId, 'manager', [studio.id]);

    await expect(manager.call(calls.getProperty, { params: { propertyId: loft.id } })).rejects.toMatchObject({
      status: 403,
    });
    expect(await manager.call(calls.getProperty, { params: { propertyId: studio.id } })).toMatchObject({
      role: 'manager',
    });
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('tells a cleaner who is made a manager, once', async () => {
    const host = await aHost(backend);
    const ines = await host.addCleaner();
    await host.setRole(ines.membershipId, 'manager');
    await host.setRole(ines.membershipId, 'manager', [(await host.addProperty()).id]);

    expect((await inboxOf(ines)).filter(({ kind }) => kind === 'madeManager')).toHaveLength(1);
  });

  it('refuses another organisation’s property', async () => {
    const host = await aHost(backend);
    const foreign = await (await aHost(backend)).addProperty();
    const { membershipId } = await host.addManager([]);

    await expect(host.setRole(membershipId, 'manager', [foreign.id])).rejects.toMatchObject({ status: 403 });
  });

  it('makes a member an owner, but not an invited number, and never leaves the owner without the role', async () => {
    const host = await aHost(backend);
    const loft = await host.addProperty();
    const ines = await host.addCleaner();
    const invited = await host.invite({ phone: newPhone() });

    await expect(host.setRole(invited.id, 'owner')).rejects.toMatchObject({ code: 'teams.notJoined' });
    await expect(host.setRole(host.owner.membershipId, 'cleaner')).rejects.toMatchObject({
      code: 'teams.ownRole',
    });
    await host.setRole(ines.membershipId, 'owner');

    expect(await ines.call(calls.getProperty, { params: { propertyId: loft.id } })).toMatchObject({
      role: 'owner',
    });
    expect((await inboxOf(ines))[0].kind).toBe('madeOwner');
  });
});

describe('a cleaner’s work', () => {
  it('shows coming jobs and hours by month, and a manager only those at their properties', async () => {
    const host = await aHost(backend);
    const ines = await host.addCleaner();
    const loft = await host.addProperty({ defaultCleanerId: ines.membershipId });
    const studio = await host.addProperty({ name: 'Garden Studio', defaultCleanerId: ines.membershipId });
    const manager = await host.addManager([studio.id]);
    await addCleaning(host.owner, loft.id, { day: '2027-05-04' });
    await addCleaning(host.owner, studio.id, { day: '2027-05-03' });
    for (const [place, day, minutes] of [
      [loft, '2027-03-10', 90],
      [studio, '2027-03-31', 45],
      [loft, '2027-04-01', 120],
    ] as const) {
      const { id } = await addCleaning(host.owner, place.id, { day });
      await accept(ines, id);
      await doJob(backend, ines, id, { minutes });
    }
    const params = { membershipId: ines.membershipId };

    expect(await host.owner.call(calls.getMember, { params })).toMatchObject({
      comingCount: 2,
      comingJobs: [{ propertyName: 'Garden Studio' }, { propertyName: 'Harbour Loft' }],
      months: [
        { month: '2027-04', cleanings: 1, minutes: 120 },
        { month: '2027-03', cleanings: 2, minutes: 135 },
      ],
    });
    expect(await manager.call(calls.getMember, { params })).toMatchObject({
      comingJobs: [{ propertyName: 'Garden Studio' }],
      months: [{ month: '2027-03', cleanings: 1, minutes: 45 }],
      changeable: false,
      removable: false,
    });
  });
});
