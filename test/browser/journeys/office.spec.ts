import * as calls from '@/contract/calls';

import { scheduleOf } from '../../support/schedules';
import { expect, test } from '../support/fixtures';
import { answerFiveQuestions, button, choose, tap, type } from '../support/taps';

test('an office manager sets up a weekly cleaning, which is accepted once, changed and ended', async ({
  backend,
  open,
}) => {
  const manager = await backend.signIn();
  const cleaner = await backend.signIn({ name: 'Inês Carvalho', role: 'cleaner' });
  const [office, phone] = await Promise.all([open(manager), open(cleaner)]);

  await tap(office, 'Add a property');
  await choose(office, 'Office');
  await answerFiveQuestions(office, 'Design studio');
  await tap(office, 'Set up a recurring cleaning');
  await office.getByLabel('Starting from').fill('2027-03-02');
  await office.getByRole('checkbox', { name: 'Friday' }).tap();
  await office.getByLabel('Start time').fill('18:00');
  await tap(office, 'Add recurring cleaning');
  await expect(office.getByText('The first cleaning is on Tuesday 2 March.')).toBeVisible();
  await tap(office, 'Back');
  await expect(button(office, 'Set the exact position')).toBeVisible();
  await tap(office, 'Invite a cleaner');
  await type(office, 'Mobile number', cleaner.phone);
  await tap(office, 'Send invitation');
  await tap(office, 'Yes, invite');

  await tap(phone, 'Join');
  await expect(phone.getByText('Every week on Tuesday and Friday')).toBeVisible();
  await tap(phone, 'Accept');
  await tap(office, /^18:00.*Accepted/);
  const [{ id }] = (await manager.call(calls.listOrganisations)).organisations;
  const dates = await scheduleOf(manager, id);
  expect(dates.slice(0, 3).map(({ day }) => day)).toEqual(['2027-03-02', '2027-03-05', '2027-03-09']);
  expect(dates.map(({ status }) => status)).toEqual(Array(26).fill('accepted'));

  await tap(office, 'Edit this and following dates');
  await choose(office, 'Monthly');
  await tap(office, 'Save');
  await expect(office.getByText('Every month on day 2')).toBeVisible();
  await tap(office, 'Cancel this and following dates');
  await tap(office, 'Cancel these dates');
  await expect(button(phone, 'Find jobs nearby')).toBeVisible();
});
