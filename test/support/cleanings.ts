import type { CallInput } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { Person } from '@/dev/api-client';

import { aHost } from './host';

type NewCleaning = Partial<CallInput<typeof calls.createCleaning>['body']>;

/** A one-off cleaning for the property's default cleaner: on Wednesday 10 March at 11:00, unless given. */
export const addCleaning = (organiser: Person, propertyId: string, body: NewCleaning = {}) =>
  organiser.call(calls.createCleaning, {
    params: { propertyId },
    body: { day: '2027-03-10', time: '11:00', ...body },
  });

export const readCleaning = (organiser: Person, cleaningId: string) =>
  organiser.call(calls.getCleaning, { params: { cleaningId } });

export const readOffer = (cleaner: Person, cleaningId: string) =>
  cleaner.call(calls.getJobOffer, { params: { cleaningId } });

type Unversioned<Answer> = Answer extends unknown ? Omit<Answer, 'version'> : never;

/** Answers the offer as it stands now. */
export async function answer(
  cleaner: Person,
  cleaningId: string,
  body: Unversioned<CallInput<typeof calls.answerOffer>['body']>,
) {
  const { version } = await readOffer(cleaner, cleaningId);
  await cleaner.call(calls.answerOffer, { params: { cleaningId }, body: { ...body, version } });
}

export const accept = (cleaner: Person, cleaningId: string) =>
  answer(cleaner, cleaningId, { answer: 'accept' });

export const decline = (cleaner: Person, cleaningId: string, note = '') =>
  answer(cleaner, cleaningId, { answer: 'decline', note });

export const propose = (cleaner: Person, cleaningId: string, day: string, time: string, note = '') =>
  answer(cleaner, cleaningId, { answer: 'propose', day, time, note });

export async function decide(
  organiser: Person,
  cleaningId: string,
  decision: 'approve' | 'reject',
  note = '',
) {
  const { version } = await readCleaning(organiser, cleaningId);
  return organiser.call(calls.decideProposal, { params: { cleaningId }, body: { decision, version, note } });
}

/** A host, a property with its default cleaner, and one cleaning that waits for that cleaner's answer. */
export async function anOffer(backend: Parameters<typeof aHost>[0], body: NewCleaning = {}) {
  const host = await aHost(backend);
  const cleaner = await host.addCleaner();
  const property = await host.addProperty({ defaultCleanerId: cleaner.membershipId });
  const cleaning = await addCleaning(host.owner, property.id, body);
  return { ...host, cleaner, property, cleaning, params: { cleaningId: cleaning.id } };
}

/** The same, accepted. */
export async function aJob(backend: Parameters<typeof aHost>[0], body: NewCleaning = {}) {
  const offer = await anOffer(backend, body);
  await accept(offer.cleaner, offer.cleaning.id);
  return { ...offer, cleaning: await readCleaning(offer.owner, offer.cleaning.id) };
}
