import fc from 'fast-check';
import { expect, test } from 'vitest';

import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';

import { START } from '../../support/backend';
import { dayNumber, march } from '../../support/calendars';
import { bookingWorld, histories, type History } from './booking-world';
import { rentalsForFile } from './support';

const { backend, rentalWith, begin } = await rentalsForFile();

async function play(history: History) {
  backend.clock.set(START);
  const world = bookingWorld(history);
  const rental = await rentalWith({ airbnb: [], vrbo: [], booking: [] });
  const started = async () => (await rental.all()).filter(({ checkInAt }) => checkInAt);
  const syncAll = () => rental.owner.call(calls.syncProperty, { params: rental.params });

  async function answerTruthfully() {
    if ((await rental.errors()).includes('suddenlyEmpty')) await syncAll();
    for (let [open] = (await rental.tab()).questions; open; [open] = (await rental.tab()).questions) {
      const aboutTurnover = open.kind === 'sameGuests' || open.kind === 'hiddenCheckout';
      await rental.answer(aboutTurnover && world.checkouts().includes(dayNumber(open.day)));
    }
  }

  for (const [index, { happening, order }] of history.steps.entries()) {
    world.happen(happening);
    rental.at(world.today);
    backend.clock.advance(index * MINUTE);
    const [due] = (await rental.live()).filter(({ day }) => day === march(world.today));
    if (happening.type === 'startCleaning' && due) await begin(due);
    const startedBefore = await started();

    for (const name of order) {
      const down = happening.type === 'outage' && happening.platform === name;
      await rental.sync({ [name]: down ? happening.answer : world.feedOf(name) });
    }
    await answerTruthfully();
    expect(await rental.days(), 'one live cleaning for each checkout').toEqual(world.checkouts());
    expect(await started(), 'started cleanings never change').toEqual(startedBefore);

    const [settled] = [await rental.all(), await rental.news(), await rental.news(rental.owner)];
    await syncAll();
    const repeated = [await rental.all(), await rental.news(), await rental.news(rental.owner)];
    expect(repeated, 'a repeated sync changes nothing and notifies nobody').toEqual([settled, [], []]);
  }
}

test('random booking histories keep the promise, in whatever order the feeds are read', async () => {
  await fc.assert(fc.asyncProperty(histories, play), {
    seed: 2027,
    numRuns: 15,
  });
}, 180_000);
