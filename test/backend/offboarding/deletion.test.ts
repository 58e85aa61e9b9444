import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { addCleaning, aJob, readCleaning } from '@/test/support/cleanings';
import { aHost } from '@/test/support/host';
import { doJob } from '@/test/support/job-runs';
import { inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';
import { connectSocket } from '@/test/support/socket';

const backend = await backendForFile();

const isStored = (folder: string) => existsSync(join(backend.ctx.settings.MEDIA_DIR, folder));

async function tablesHolding(text: string) {
  const { rows } = await backend.ctx.pool.query(
    `select tablename from pg_tables where schemaname = 'public' and strpos(table_to_xml(tablename::regclass, true, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map(({ tablename }) => tablename);
}

async function aFinishedJob() {
  const job = await aJob(backend);
  await doJob(backend, job.cleaner, job.cleaning.id);
  return job;
}

describe('deleting a cleaner’s account', () => {
  it('leaves their reports to a former member, and nothing else of them', async () => {
    const { owner, cleaner, property, cleaning } = await aFinishedJob();
    await cleaner.call(calls.updateAccount, { body: { name: 'Zofia Wrona' } });
    const coming = await addCleaning(owner, property.id, { day: '2027-03-17' });
    await backend.ctx.mediaStore.save(`users/${cleaner.id}/photo`, Readable.from([Buffer.from('photo')]));
    const { socket } = await connectSocket(backend.url, cleaner.token);
    expect(await tablesHolding(cleaner.phone)).toContain('memberships');

    await cleaner.call(calls.deleteAccount, { body: {} });
    await backend.runJobs();

    await expect(cleaner.call(calls.getAccount)).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
    expect(await readCleaning(owner, cleaning.id)).toMatchObject({ status: 'done', cleaner: { name: null } });
    expect(await readCleaning(owner, coming.id)).toMatchObject({ status: 'pending', cleaner: null });
    expect([...(await tablesHolding(cleaner.phone)), ...(await tablesHolding('Zofia'))]).toEqual([]);
    expect(isStored(`users/${cleaner.id}`)).toBe(false);
  });

  it('asks nothing about an organisation that is still empty', async () => {
    const { owner, organisationId } = await aHost(backend);
    expect(await owner.call(calls.listHandovers)).toEqual({ organisations: [] });

    await owner.call(calls.deleteAccount, { body: {} });
    expect(await tablesHolding(organisationId)).toEqual([]);
  });
});

describe('deleting a last owner’s account', () => {
  it('changes nothing until they have chosen a successor or closed the organisation', async () => {
    const { owner, cleaner, organisationId, invite } = await aJob(backend);
    const invited = await invite({ phone: '+33612345678' });

    expect((await owner.call(calls.listHandovers)).organisations).toMatchObject([
      { id: organisationId, successors: [{ id: cleaner.membershipId }] },
    ]);
    for (const handovers of [[], [{ organisationId, successorId: invited.id }]]) {
      await expect(owner.call(calls.deleteAccount, { body: { handovers } })).rejects.toMatchObject({
        code: 'offboarding.undecided',
        values: { name: 'Tagus Stays' },
      });
    }
  });

  it('hands the organisation over, without the founder’s name on it', async () => {
    const host = await aHost(backend, { name: 'Petra Lind' }, 'Petra Lind');
    const manager = await host.addManager([(await host.addProperty()).id]);
    const handovers = [{ organisationId: host.organisationId, successorId: manager.membershipId }];

    await host.owner.call(calls.deleteAccount, { body: { handovers } });

    expect((await manager.call(calls.listOrganisations)).organisations).toMatchObject([
      { name: 'Miguel Santos', role: 'owner', lastOwner: true, propertyCount: 1 },
    ]);
  });

  it('closes it with all its rows and media, and tells the team', async () => {
    const { owner, cleaner, organisationId, property } = await aFinishedJob();
    expect(isStored(`organisations/${organisationId}`)).toBe(true);

    await owner.call(calls.deleteAccount, { body: { handovers: [{ organisationId, successorId: null }] } });
    await backend.runJobs();

    expect(await inboxOf(cleaner)).toMatchObject([{ kind: 'organisationClosed' }]);
    expect(backend.textsTo(cleaner.phone).at(-1)).toContain('Tagus Stays');
    expect([...(await tablesHolding(organisationId)), ...(await tablesHolding(property.id))]).toEqual([]);
    expect(isStored(`organisations/${organisationId}`)).toBe(false);
  });
});
