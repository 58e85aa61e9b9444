import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { after, DAY } from '@/contract/time';
import { newPhone, START } from '@/test/support/backend';
import { addCleaning, readCleaning, readOffer } from '@/test/support/cleanings';
import { aHost, type Host } from '@/test/support/host';
import { inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

const seenBy = ({ owner }: Host, membershipId: string) =>
  owner.call(calls.getMember, { params: { membershipId } });

describe('inviting a number without an account', () => {
  it('sends only the invitation, while its jobs wait for the first sign-in', async () => {
    const host = await aHost(backend);
    const loft = await host.addProperty();
    const cleaning = await addCleaning(host.owner, loft.id);
    const phone = newPhone();

    await host.invite({ phone, propertyIds: [loft.id] });
    await backend.runJobs();
    expect(backend.textsTo(phone)).toEqual([expect.stringContaining('Olivia Hart')]);

    const ines = await backend.signIn({ phone, name: 'Inês Carvalho', role: 'cleaner' });
    expect(await readOffer(ines, cleaning.id)).toMatchObject({ status: 'pending' });
  });

  it('tells the inviter who joined, by the name that they gave themselves', async () => {
    const host = await aHost(backend);
    const { id, phone } = await host.invite({ phone: newPhone(), name: 'Inês' });
    await backend.signIn({ phone, name: 'Bruno Stranger' });

    expect(await inboxOf(host.owner)).toMatchObject([
      { kind: 'memberJoined', personId: id, personName: 'Bruno Stranger' },
    ]);
    expect(await seenBy(host, id)).toMatchObject({
      name: 'Bruno Stranger',
      status: 'active',
      removable: true,
    });
  });

  it('gives nothing to a number whose invitation was withdrawn', async () => {
    const host = await aHost(backend);
    const { id: membershipId, phone } = await host.invite({ phone: newPhone() });
    await host.owner.call(calls.removeMember, { params: { membershipId } });

    const late = await backend.signIn({ phone });
    expect(await late.call(calls.listOrganisations)).toEqual({ organisations: [], invitations: [] });
  });
});

describe('inviting a registered number', () => {
  it('looks just as an unknown number does until they join', async () => {
    const host = await aHost(backend);
    const ines = await backend.signIn({ name: 'Inês Carvalho' });
    const known = await host.invite({ phone: ines.phone, name: 'Cleaner' });
    const unknown = await host.invite({ phone: newPhone(), name: 'Cleaner' });

    expect(await seenBy(host, known.id)).toEqual({
      ...(await seenBy(host, unknown.id)),
      id: known.id,
      phone: ines.phone,
    });
  });

  it('lets them, and nobody else, join with one call that bears a double tap', async () => {
    const host = await aHost(backend);
    const [ines, other] = [await backend.signIn({ name: 'Inês Carvalho' }), await backend.signIn()];
    const params = { membershipId: (await host.invite({ phone: ines.phone })).id };

    expect(await ines.call(calls.listOrganisations)).toEqual({
      organisations: [],
      invitations: [
        { ...params, organisationName: 'Tagus Stays', inviterName: 'Olivia Hart', role: 'cleaner' },
      ],
    });
    await expect(other.call(calls.acceptInvitation, { params })).rejects.toMatchObject({ status: 404 });
    await Promise.all([
      ines.call(calls.acceptInvitation, { params }),
      ines.call(calls.acceptInvitation, { params }),
    ]);

    expect(await inboxOf(host.owner)).toMatchObject([{ kind: 'memberJoined', personName: 'Inês Carvalho' }]);
  });

  it('frees their jobs when they decline, and tells the inviter without naming them', async () => {
    const host = await aHost(backend);
    const loft = await host.addProperty();
    const ines = await backend.signIn({ name: 'Inês Carvalho' });
    const { id: membershipId } = await host.invite({ phone: ines.phone, propertyIds: [loft.id] });
    const { id } = await addCleaning(host.owner, loft.id);

    await ines.call(calls.declineInvitation, { params: { membershipId } });

    const cleaning = await readCleaning(host.owner, id);
    expect(cleaning.cleaner).toBeNull();
    expect((await inboxOf(host.owner)).map(({ kind }) => kind)).toContain('invitationDeclined');
    expect(JSON.stringify([cleaning, await inboxOf(host.owner)])).not.toContain('Inês');
  });
});

describe('the limits of inviting', () => {
  it('refuses a number that is invited or in the team, however it is written', async () => {
    const host = await aHost(backend);
    const ines = await host.addCleaner();
    await host.invite({ phone: '+33 6 12 34 56 78' });

    await expect(host.invite({ phone: '0033612345678' })).rejects.toMatchObject({
      code: 'teams.alreadyInvited',
    });
    await expect(host.invite({ phone: ines.phone })).rejects.toMatchObject({
      code: 'teams.alreadyMember',
      values: { name: 'Inês Carvalho' },
    });
  });

  it('allows 50 a day, those sent again included', async () => {
    const host = await aHost(backend);
    const { id: membershipId, phone } = await host.invite({ phone: newPhone() });
    await host.owner.call(calls.resendInvitation, { params: { membershipId } });
    await backend.runJobs();
    expect(backend.textsTo(phone)).toHaveLength(2);

    for (let sent = 2; sent < 50; sent += 1) await host.invite({ phone: newPhone() });
    const oneMore = { phone: newPhone() };
    await expect(host.invite(oneMore)).rejects.toMatchObject({ status: 429, values: { limit: 50 } });

    backend.clock.set(after(START, DAY));
    expect(await host.invite(oneMore)).toMatchObject({ status: 'invited' });
  });

  it('lets a manager invite cleaners to their own properties, and no managers', async () => {
    const host = await aHost(backend);
    const [theirs, other] = [await host.addProperty(), await host.addProperty()];
    const manager = await host.addManager([theirs.id]);
    const invite = (body: object) =>
      manager.call(calls.inviteMember, {
        params: { organisationId: host.organisationId },
        body: { phone: newPhone(), ...body },
      });

    await expect(invite({ role: 'manager' })).rejects.toMatchObject({ status: 403 });
    await expect(invite({ propertyIds: [other.id] })).rejects.toMatchObject({ status: 403 });
    const { phone } = await invite({ propertyIds: [theirs.id] });
    await backend.signIn({ phone, name: 'Marek Kowal' });

    expect((await inboxOf(manager))[0]).toMatchObject({ kind: 'memberJoined', personName: 'Marek Kowal' });
  });
});
