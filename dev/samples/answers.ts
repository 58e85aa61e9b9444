import * as calls from '@/contract/calls';
import type { Property } from '@/contract/properties/shapes';
import { after, MINUTE } from '@/contract/time';

import type { Company, TeamMember } from './company';

export async function acceptFirstOffers(company: Company): Promise<void> {
  const { ines, marek, cleaningAt } = company;

  async function accept(cleaner: TeamMember, property: Property, days: number[]): Promise<void> {
    const offered = await Promise.all(days.map((day) => cleaningAt(property, day)));
    const offers = offered.map(({ id, version }) => ({ cleaningId: id, version }));
    await cleaner.call(calls.acceptOffers, { body: { offers } });
  }

  await accept(ines, company.harbourLoft, [-4, 0, 5, 11, 20]);
  await accept(ines, company.gardenStudio, [-2, 1, 8]);
  await accept(marek, company.oldTownFlat, [-3, 0, 4, 9]);
}

/** Pine Cottage has no cleaner yet, so the owner buys time for today's cleaning. */
export async function postponeUnstaffed({ owner, pineCottage, day, cleaningAt }: Company): Promise<void> {
  const { id: cleaningId } = await cleaningAt(pineCottage, 0);
  await owner.call(calls.rescheduleCleaning, {
    params: { cleaningId },
    body: { day: day(0), time: '14:00' },
  });
}

/** Leaves an offer waiting for Inês, and her proposal waiting for the owner. */
export async function leaveQuestionsOpen(company: Company): Promise<void> {
  const { backend, now, owner, ines, day, cleaningAt } = company;
  backend.clock.set(after(now, -20 * MINUTE));

  const cottage = await cleaningAt(company.pineCottage, 3);
  await owner.call(calls.changeCleaner, {
    params: { cleaningId: cottage.id },
    body: { cleanerId: ines.membershipId },
  });

  const { id: cleaningId, version } = await cleaningAt(company.gardenStudio, 1);
  await ines.call(calls.answerOffer, {
    params: { cleaningId },
    body: {
      answer: 'propose',
      version,
      day: day(2),
      time: '09:00',
      note: 'I have a doctor’s appointment that morning.',
    },
  });
}
