import * as calls from '@/contract/calls';
import { startFeedServer } from '@/dev/feed-server';

import { booked } from '../../support/calendars';
import { aHost } from '../../support/host';
import { scheduleOf } from '../../support/schedules';
import { expect, test } from '../support/fixtures';
import { button, choose, tap } from '../support/taps';

const SATURDAY = '2027-03-06';

/** 80 flats. Guests change on Saturday in 20 of those in Lisbon, and in 15 of those in Cascais. */
async function aCompany(backend) {
  const feeds = await startFeedServer();
  const company = await aHost(backend);
  const propertyIds = await Promise.all(
    Array.from({ length: 80 }, async (_, index) => {
      const town = index < 20 ? 'Lisbon' : 'Cascais';
      const { id: propertyId } = await company.addProperty({ name: `Flat ${index + 1}`, town });
      const stays = index < 35 ? [booked('a', 1, 6), booked('b', 6, 27)] : [booked('a', 1, 26)];
      const link = feeds.serve(propertyId, stays);
      await company.owner.call(calls.addCalendar, { params: { propertyId }, body: { link } });
      return propertyId;
    }),
  );
  await feeds.close();
  return { ...company, manager: await company.addManager(propertyIds) };
}

test('the manager of 80 properties staffs a Saturday of 35 turnovers', async ({ backend, open }) => {
  const { manager, organisationId, addCleaner } = await aCompany(backend);
  const cleaners = [];
  for (const name of ['Inês Carvalho', 'Marek Kowalski', 'Sofia Reis', 'Tiago Mota'])
    cleaners.push(await addCleaner({ name }));
  await cleaners[3].call(calls.setDaysOff, { body: { days: [SATURDAY], off: true } });
  const page = await open(manager);

  async function offerTo(name: string, count: number) {
    await expect(page.getByText(`${count} selected`)).toBeVisible();
    await tap(page, 'Assign a cleaner');
    await expect(page.getByRole('radio', { name: 'Tiago Mota' })).toContainText('Day off');
    await choose(page, name);
    await tap(page, 'Send offer');
    await expect(page.getByText(`Offered to ${name}`)).toBeVisible();
  }
  const leftToStaff = (count: number) =>
    expect(page.getByRole('radio', { name: `Saturday 6 March, ${count} cleanings` })).toBeChecked();

  await choose(page, 'Saturday 6 March, 35 cleanings');
  await tap(page, 'Search and filter');
  await tap(page, 'Status');
  await choose(page, 'Needs a cleaner');

  await tap(page, 'Select');
  for (const place of [0, 1]) await page.getByRole('checkbox', { name: 'Same day' }).nth(place).tap();
  await offerTo('Sofia Reis', 2);
  await leftToStaff(33);

  await page.getByRole('searchbox').fill('cascais');
  await leftToStaff(15);
  await tap(page, 'Select');
  await tap(page, 'Select all');
  await offerTo('Marek Kowalski', 15);

  await tap(page, 'Clear');
  await leftToStaff(18);
  await tap(page, 'Select');
  await tap(page, 'Select all');
  await offerTo('Inês Carvalho', 18);
  await tap(page, 'Clear filters');
  await expect(button(page, /Pending.*Sofia Reis/)).toHaveCount(2);

  const saturday = await scheduleOf(manager, organisationId, { from: SATURDAY, to: SATURDAY });
  const jobsOf = ({ membershipId }) => saturday.filter(({ cleaner }) => cleaner?.id === membershipId).length;
  expect(cleaners.map(jobsOf)).toEqual([18, 15, 2, 0]);
  await expect
    .poll(() => backend.textsTo(cleaners[0].phone).filter((text) => text.includes('/o/')))
    .toEqual([expect.stringContaining('18 new jobs')]);
});
