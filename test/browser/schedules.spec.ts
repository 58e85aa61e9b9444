import { accept, addCleaning, aJob } from '../support/cleanings';
import { aHost } from '../support/host';
import { scheduleOf } from '../support/schedules';
import { expect, test } from './support/fixtures';
import { readyForOffline } from './support/phone';

test('a weekly office cleaning is set up from the set-up card, accepted once, changed and ended', async ({
  backend,
  open,
}) => {
  const { owner, organisationId, addProperty, addCleaner } = await aHost(backend);
  const cleaner = await addCleaner();
  await addProperty({ kind: 'office', name: 'Design studio', defaultCleanerId: cleaner.membershipId });
  const [office, phone] = await Promise.all([open(owner, '/schedule'), open(cleaner, '/today')]);

  await office.getByRole('button', { name: 'Set up a recurring cleaning' }).tap();
  await office.getByLabel('Starting from').fill('2027-03-02');
  await office.getByRole('checkbox', { name: 'Friday' }).tap();
  await office.getByLabel('Start time').fill('18:00');
  await office.getByRole('button', { name: 'Add recurring cleaning' }).tap();
  await expect(office.getByText('March · 2 cleanings this week')).toBeVisible();
  await expect(office.getByText('Three steps to your first cleaning')).toBeHidden();
  await expect(office.getByRole('button', { name: 'Status' })).toBeHidden();

  await phone.getByRole('button', { name: /^Accept/ }).tap();
  await office.getByRole('button', { name: /18:00 – 20:00.*Accepted/ }).tap();
  const dates = await scheduleOf(owner, organisationId);
  expect(dates.slice(0, 3).map(({ day }) => day)).toEqual(['2027-03-02', '2027-03-05', '2027-03-09']);
  expect(dates.map(({ status }) => status)).toEqual(Array(26).fill('accepted'));

  await office.getByRole('button', { name: 'Edit this and following dates' }).tap();
  await office.getByRole('radio', { name: 'Monthly' }).tap();
  await office.getByRole('button', { name: 'Save' }).tap();
  await expect(office.getByText('Every month on day 2')).toBeVisible();

  await office.getByRole('button', { name: 'Cancel this and following dates' }).tap();
  await office.getByRole('button', { name: 'Cancel these dates' }).tap();
  await expect(phone.getByRole('button', { name: 'Find jobs nearby' })).toBeVisible();
});

test('an organiser finds the next day with work, filters it by client and assigns it all at once', async ({
  backend,
  open,
}) => {
  const { owner, organisationId, addProperty, addCleaner } = await aHost(backend);
  const cleaner = await addCleaner();
  for (const [name, clientName] of [
    ['Attic', 'Mota'],
    ['Barn', 'Mota'],
    ['Cabin', 'Reis'],
  ]) {
    await addCleaning(owner, (await addProperty({ name, clientName })).id, { day: '2027-03-13' });
  }

  const page = await open(owner, '/schedule');
  await expect(page.getByText('3 cleanings have no cleaner')).toBeVisible();
  await page.getByRole('button', { name: 'Show the next cleaning' }).tap();
  await page.getByRole('button', { name: 'Client' }).tap();
  await page.getByRole('radio', { name: 'Mota' }).tap();
  await expect(page.getByRole('radio', { name: 'Saturday 13 March, 2 cleanings' })).toBeChecked();
  await page.getByRole('button', { name: 'Select', exact: true }).tap();
  await page.getByRole('button', { name: 'Select all' }).tap();
  await page.getByRole('button', { name: 'Assign a cleaner' }).tap();
  await page.getByText('Inês Carvalho').tap();
  await page.getByRole('button', { name: 'Send offer' }).tap();
  await expect(page.getByRole('button', { name: /Pending.*Inês/ })).toHaveCount(2);

  const hers = await scheduleOf(owner, organisationId, { cleanerId: cleaner.membershipId });
  expect(hers.map(({ property }) => property.name)).toEqual(['Attic', 'Barn']);
});

test('an organiser reads this week and the next without signal', async ({ backend, open }) => {
  const { owner, property } = await aJob(backend);
  await addCleaning(owner, property.id, { day: '2027-03-04', time: '15:00' });
  const page = await open(owner, '/schedule', { serviceWorkers: 'allow' });
  await expect(page.getByText('The next one is on Thursday 4 March.')).toBeVisible();
  await readyForOffline(page);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('offline-cache'))).toContain('2027-03-10');

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('radio', { name: /^Thursday 4 March/ }).tap();
  await expect(page.getByRole('button', { name: /15:00.*Pending/ })).toBeVisible();
  await page.getByRole('button', { name: 'Go to a date' }).tap();
  await page.getByRole('radio', { name: 'Wednesday 10 March' }).tap();
  await expect(page.getByRole('button', { name: /11:00.*Accepted/ })).toBeVisible();
});

test('Today joins two organisations, accepts all offers, and opens without signal on a later day', async ({
  backend,
  open,
  setTime,
}) => {
  const { owner, cleaner, addProperty } = await aJob(backend, { day: '2027-03-01', time: '15:00' });
  const cottage = await addProperty({ name: 'Pine Cottage', defaultCleanerId: cleaner.membershipId });
  await accept(cleaner, (await addCleaning(owner, cottage.id, { day: '2027-03-04' })).id);
  const firm = await aHost(backend, {}, 'Bright Offices');
  const studio = await firm.addProperty({
    name: 'Design studio',
    defaultCleanerId: (await firm.join(cleaner)).membershipId,
  });
  for (const day of ['2027-03-01', '2027-03-08', '2027-03-15'])
    await addCleaning(firm.owner, studio.id, { day });

  const page = await open(cleaner, '/today', { serviceWorkers: 'allow' });
  const cards = page.getByRole('button', { name: /\d\d:\d\d – \d\d:\d\d/ });
  await page.getByRole('button', { name: 'Accept all 2' }).tap();
  await expect(cards).toHaveText([
    /11:00.*Pending.*Design studio.*Bright Offices/,
    /15:00.*Accepted.*Harbour Loft.*Tagus Stays/,
  ]);

  await readyForOffline(page);
  await page.context().setOffline(true);
  await setTime('2027-03-04T08:00Z');
  await page.reload();
  await expect(page.getByText('Thu 4 March · 1 job · 2 h')).toBeVisible();
  await expect(cards).toHaveText([/Pine Cottage/]);
});
