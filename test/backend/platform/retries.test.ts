import { describe, expect, it } from 'vitest';

import { writeReceipts } from '@/backend/src/database/schema/platform';
import { pathOf, RETRY_HEADER } from '@/contract/call';
import * as calls from '@/contract/calls';
import { aHost } from '@/test/support/host';
import { scheduleOf } from '@/test/support/schedules';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

async function aForm() {
  const { owner, organisationId, addProperty } = await aHost(backend);
  const params = { propertyId: (await addProperty()).id };
  async function submit(key, { day = '2027-03-10', token = owner.token } = {}) {
    const response = await fetch(backend.url + pathOf(calls.createCleaning, params), {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', [RETRY_HEADER]: key },
      body: JSON.stringify({ day, time: '11:00' }),
    });
    return { status: response.status, body: await response.json() };
  }
  return { owner, params, submit, made: () => scheduleOf(owner, organisationId) };
}

describe('a write that is sent again with its key', () => {
  it('is done once, and every try gets the same reply', async () => {
    const { submit, made } = await aForm();
    const [first, ...atOnce] = await Promise.all([submit('a'), submit('a'), submit('a')]);

    expect([...atOnce, await submit('a')]).toEqual([first, first, first]);
    expect(await made()).toMatchObject([{ id: first.body.id }]);
  });

  it('is not mistaken for another key’s, another input’s or another person’s', async () => {
    const { submit, made } = await aForm();
    await submit('a');
    await submit('b');
    await submit('a', { day: '2027-03-11' });

    expect(await made()).toHaveLength(3);
    expect(await submit('a', await backend.signIn())).toMatchObject({ status: 403 });
  });

  it('is tried anew after a refusal', async () => {
    const { owner, params, submit } = await aForm();
    await owner.call(calls.archiveProperty, { params });
    expect(await submit('a')).toMatchObject({ status: 409 });

    await owner.call(calls.restoreProperty, { params });
    expect(await submit('a')).toMatchObject({ status: 200 });
  });

  it('leaves an encrypted reply, for half an hour', async () => {
    await (await aForm()).submit('a');
    const kept = () => backend.ctx.db.select().from(writeReceipts);
    expect(JSON.stringify(await kept())).not.toContain('Harbour Loft');

    backend.clock.set('2027-03-01T09:30Z');
    await backend.sweep();
    expect(await kept()).toEqual([]);
  });
});
