import type { NoticeDraft } from '@/backend/src/notices/draft';
import { storeNotices } from '@/backend/src/notices/store';
import { transact } from '@/backend/src/platform/transaction';
import * as calls from '@/contract/calls';
import type { Person, Profile } from '@/dev/api-client';

import type { TestBackend } from './backend';
import { addCleaning, readCleaning } from './cleanings';
import { aHost } from './host';

export const tokenIn = (text = '') => /\/o\/([\w-]+)/.exec(text)?.[1] ?? '';

export const inboxOf = async (person: Person) =>
  (await person.call(calls.listNotices, { query: {} })).notices;

export const tell = (backend: TestBackend, ...drafts: NoticeDraft[]) =>
  transact(backend.ctx, (tx) => storeNotices(tx, drafts));

/** Gives somebody a verified address. Returns a way to read what is sent there from then on. */
export async function addEmail(backend: TestBackend, person: Person) {
  const email = `${person.phone.slice(1)}@example.com`;
  const received = () => backend.mail.filter(({ to }) => to === email);
  await person.call(calls.requestEmailCode, { body: { email } });
  await person.call(calls.verifyEmail, {
    body: { email, code: /\d{6}/.exec(received()[0].text)?.[0] ?? '' },
  });
  return () => received().slice(1);
}

/** A host's flat with a default cleaner, whose invitation has been dealt with. */
export async function aStaffedFlat(backend: TestBackend, profile: Partial<Profile> = {}, details = {}) {
  const host = await aHost(backend);
  const cleaner = await host.addCleaner(profile);
  const property = await host.addProperty({ defaultCleanerId: cleaner.membershipId, ...details });
  await backend.runJobs();
  return {
    ...host,
    cleaner,
    property,
    texts: () => backend.textsTo(cleaner.phone).filter((text) => text.startsWith('Stayswept:')),
    offer: (day = '2027-03-10', time = '11:00') => addCleaning(host.owner, property.id, { day, time }),
    move: (cleaningId: string, day: string, time = '11:00') =>
      host.owner.call(calls.rescheduleCleaning, { params: { cleaningId }, body: { day, time } }),
    cancel: (cleaningId: string) => host.owner.call(calls.cancelCleaning, { params: { cleaningId } }),
    read: (cleaningId: string) => readCleaning(host.owner, cleaningId),
  };
}
