import { describe, expect, it } from 'vitest';

import { offerLinks } from '@/backend/src/database/schema/delivery';
import * as calls from '@/contract/calls';
import { aStaffedFlat, tokenIn } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

async function anOfferByLink() {
  const flat = await aStaffedFlat(backend, { language: 'pt' });
  const job = await flat.offer();
  await backend.runJobs();
  const token = tokenIn(flat.texts()[0]);
  return {
    ...flat,
    job,
    token,
    list: () => backend.call(calls.getOfferLink, { params: { token } }),
    open: (cleaningId = job.id) => backend.call(calls.getLinkedOffer, { params: { token, cleaningId } }),
    answer: (body, cleaningId = job.id) =>
      backend.call(calls.answerLinkedOffer, {
        params: { token, cleaningId },
        body: { version: job.version, ...body },
      }),
  };
}

describe('the link in an offer’s message', () => {
  it('opens in its reader’s language, changes nothing, and is not stored', async () => {
    const { job, token, list, open, read } = await anOfferByLink();
    const before = await read(job.id);

    expect(await list()).toMatchObject({ language: 'pt', offers: [{ id: job.id }] });
    expect(await open()).toMatchObject({ street: '12 Rua do Alecrim' });
    expect(await read(job.id)).toEqual(before);
    expect(JSON.stringify(await backend.ctx.db.select().from(offerLinks))).not.toContain(token);
  });

  it('never shows the entry code, even on the day of the job or when typed in a note', async () => {
    const { owner, property, job, list, open, texts } = await anOfferByLink();
    await owner.call(calls.setEntryCode, {
      params: { propertyId: property.id },
      body: { code: 'KEYBOX#4817' },
    });
    await owner.call(calls.editProperty, {
      params: { propertyId: property.id },
      body: { cleanerNotes: 'KEYBOX#4817' },
    });
    await owner.call(calls.editCleaning, { params: { cleaningId: job.id }, body: { note: 'KEYBOX#4817' } });
    backend.clock.set('2027-03-10T09:00:00Z');
    await backend.sweep();

    expect(JSON.stringify([await list(), await open(), texts()])).not.toContain('KEYBOX');
  });

  it.each([
    [{ answer: 'accept' }, { status: 'accepted' }],
    [{ answer: 'propose', day: '2027-03-11', time: '09:00' }, { proposedStart: '2027-03-11T09:00:00.000Z' }],
    [{ answer: 'decline', note: 'Away' }, { cleaner: null }],
  ])('takes the answer %j, and no other after it', async (body, outcome) => {
    const { job, answer, list, open, read } = await anOfferByLink();
    await answer(body);
    const answered = await read(job.id);

    expect(answered).toMatchObject(outcome);
    expect((await list()).offers).toEqual([]);
    await expect(open()).rejects.toMatchObject({ status: 404 });
    for (const version of [job.version, answered.version]) {
      await expect(answer({ answer: 'decline', version, note: 'No' })).rejects.toMatchObject({ status: 409 });
    }
  });

  it('covers no offer of another message, and names no other job', async () => {
    const { offer, answer, open } = await anOfferByLink();
    const later = await offer('2027-03-10', '12:00');

    await expect(open(later.id)).rejects.toMatchObject({ status: 404 });
    await expect(answer({ answer: 'accept' }, later.id)).rejects.toMatchObject({
      code: 'delivery.linkEnded',
    });
    expect((await open()).otherJobs).toMatchObject([{ propertyName: null }]);
  });

  it('says what changed when its offer has moved', async () => {
    const { job, move, answer, list } = await anOfferByLink();
    await move(job.id, '2027-03-12');

    await expect(answer({ answer: 'accept' })).rejects.toMatchObject({ code: 'cleanings.movedTo' });
    expect((await list()).offers).toEqual([]);
  });

  it('is like an unknown link once its reader has left the team', async () => {
    const { owner, cleaner, answer, list } = await anOfferByLink();
    await owner.call(calls.removeMember, { params: { membershipId: cleaner.membershipId } });

    expect(await list()).toEqual(await backend.call(calls.getOfferLink, { params: { token: 'unknown' } }));
    await expect(answer({ answer: 'accept' })).rejects.toMatchObject({ code: 'delivery.linkEnded' });
  });
});
