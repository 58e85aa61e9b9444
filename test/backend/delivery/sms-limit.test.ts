import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { DAY } from '@/contract/time';
import { newPhone } from '@/test/support/backend';
import { addEmail, aStaffedFlat, inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile({ settings: { SMS_DAILY_LIMIT: '3' } });

const countOf = async (person, wanted) =>
  (await inboxOf(person)).filter(({ kind }) => kind === wanted).length;

/** An invitation and two offers have used up the day. */
async function aFlatAtItsLimit() {
  const flat = await aStaffedFlat(backend);
  async function offer() {
    const job = await flat.offer('2027-04-10');
    await backend.runJobs();
    return job;
  }
  await offer();
  await offer();
  return { ...flat, offer };
}

describe('an organisation’s daily SMS limit', () => {
  it('lets the last one through without a word', async () => {
    const { owner, texts } = await aFlatAtItsLimit();
    expect(texts()).toHaveLength(2);
    expect(await countOf(owner, 'smsLimit')).toBe(0);
  });

  it('stops the next until tomorrow, says so in the history, and tells the owner once', async () => {
    const { owner, cleaner, offer, read, texts } = await aFlatAtItsLimit();
    const { id } = await offer();
    await offer();

    expect(texts()).toHaveLength(2);
    expect(await countOf(cleaner, 'offered')).toBe(4);
    expect(await countOf(owner, 'smsLimit')).toBe(1);
    expect((await read(id)).history.at(-1)).toMatchObject({ kind: 'not_sent', details: { channel: 'sms' } });

    backend.clock.advance(DAY);
    await offer();
    expect(texts()).toHaveLength(3);
  });

  it('sends by e-mail instead where there is an address', async () => {
    const { cleaner, offer } = await aFlatAtItsLimit();
    const mails = await addEmail(backend, cleaner);
    await cleaner.call(calls.updateNoticeSettings, { body: { channels: { offers: ['sms'] } } });
    await offer();
    expect(mails()).toMatchObject([{ subject: 'New job from Tagus Stays' }]);
  });

  it('refuses an invitation, naming the limit', async () => {
    const { invite } = await aFlatAtItsLimit();
    await expect(invite({ phone: newPhone() })).rejects.toMatchObject({
      code: 'notices.smsLimit',
      values: { limit: 3 },
    });
  });
});
