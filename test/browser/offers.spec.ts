import type { Page } from '@playwright/test';

import * as calls from '@/contract/calls';
import { jobClient } from '@/dev/job-client';

import { addCheckout } from '../backend/cleanings/support';
import { aJob, anOffer, propose, readCleaning } from '../support/cleanings';
import { expect, test } from './support/fixtures';
import { button } from './support/taps';

const status = (page: Page, text: string | RegExp) =>
  page.getByRole('status').getByText(text, { exact: true });

test('acceptance 3: a cleaner proposes the 11th at 09:00, and the owner approves', async ({
  backend,
  open,
}) => {
  const { owner, cleaner, property } = await anOffer(backend, { day: '2027-03-20' });
  const id = await addCheckout(backend, property.id, '2027-03-10');
  const [office, phone] = await Promise.all([
    open(owner, `/cleanings/${id}`, { timezoneId: 'America/Los_Angeles' }),
    open(cleaner, `/offers/${id}`),
  ]);
  await expect(status(phone, 'Please answer by tomorrow, 19:00')).toBeVisible();
  await expect(office.getByText('Western European Standard Time').last()).toBeVisible();
  await expect(office.getByText('Seen by Inês Carvalho')).toBeVisible();

  await button(phone, 'Propose a date').click();
  await phone.getByLabel('Start time').fill('09:00');
  await expect(phone.getByRole('alert')).toContainText('The guests won’t have left by then');
  await phone.getByLabel('Date', { exact: true }).fill('2027-03-11');
  await phone.getByLabel('Note (optional)').fill('I am away on Wednesday.');
  await button(phone, 'Send proposal').click();

  await expect(status(office, 'New date proposed')).toBeVisible();
  await expect(office.getByText('“I am away on Wednesday.”').first()).toBeVisible();
  await button(office, 'Approve').click();

  for (const page of [office, phone]) {
    await expect(status(page, 'Accepted')).toBeVisible();
    await expect(page.getByText('Thursday 11 March, 09:00')).toBeVisible();
  }
  expect(await readCleaning(owner, id)).toMatchObject({
    status: 'accepted',
    scheduledStart: '2027-03-11T09:00:00.000Z',
  });
});

test('acceptance 4: Change cleaner is hidden once the cleaning is in progress', async ({ backend, open }) => {
  const { owner, cleaner, cleaning } = await aJob(backend, { day: '2027-03-01' });
  const page = await open(owner, `/cleanings/${cleaning.id}`);
  await expect(button(page, 'Change cleaner')).toBeVisible();

  await jobClient(backend, cleaner, cleaning.id).checkIn(null);

  await expect(status(page, 'In progress')).toBeVisible();
  await expect(button(page, 'Change cleaner')).toBeHidden();
});

test('a rejected proposal shows the cleaner why, a tap from confirming again', async ({ backend, open }) => {
  const { owner, cleaner, cleaning } = await aJob(backend);
  await propose(cleaner, cleaning.id, '2027-03-11', '09:00');
  const [office, phone] = await Promise.all([
    open(owner, `/cleanings/${cleaning.id}`),
    open(cleaner, `/offers/${cleaning.id}`),
  ]);

  await button(office, 'Reject').click();
  await office.getByLabel('Note (optional)').fill('The painter comes on Thursday.');
  await button(office, 'Reject proposal').click();

  const rejection = phone.getByText('Your proposal was rejected (Thu 11 March, 09:00)').locator('..');
  await expect(rejection).toContainText('The painter comes on Thursday.');
  await button(phone, 'Accept').click();
  await expect(status(office, 'Accepted')).toBeVisible();
  await expect(office.getByText('Wednesday 10 March, 11:00')).toBeVisible();
});

test('a declined job reaches the backup, who accepts it from the list', async ({ backend, open }) => {
  const { owner, cleaner, property, cleaning, addCleaner, setCleaners } = await anOffer(backend);
  const marek = await addCleaner({ name: 'Marek Kowalski' });
  await setCleaners(property.id, cleaner.membershipId, [marek.membershipId]);
  const [first, backup] = await Promise.all([open(cleaner, `/offers/${cleaning.id}`), open(marek, '/today')]);

  await button(first, 'I can’t take this job').click();
  await first.getByRole('checkbox', { name: 'I’m away' }).click();
  await button(first, 'Decline job').click();
  await expect(first.getByRole('heading', { name: 'This job is no longer with you' })).toBeVisible();

  await expect.poll(() => backend.textsTo(marek.phone).join()).toContain('Harbour Loft');
  await button(backup, 'Accept').click();
  await expect(status(backup, 'Job accepted')).toBeVisible();
  expect(await readCleaning(owner, cleaning.id)).toMatchObject({
    status: 'accepted',
    cleaner: { name: 'Marek Kowalski' },
  });
});

test('an organiser edits a cleaning, gives it to somebody else, and cancels it', async ({
  backend,
  open,
}) => {
  const { owner, cleaning, params, addCleaner } = await aJob(backend);
  const marek = await addCleaner({ name: 'Marek Kowalski' });
  const page = await open(owner, `/cleanings/${cleaning.id}`);

  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Pet' }).click();
  await page.getByLabel('Note for the cleaner').fill('The cot stays up.');
  await button(page, 'Save').click();
  await button(page, 'Add a one-off task').click();
  await page.getByLabel('Task', { exact: true }).fill('Water the lemon tree');
  await button(page, 'Add').click();
  await button(page, 'Change date or time').click();
  await page.getByLabel('Start time').fill('13:30');
  await button(page, 'Save').click();
  await button(page, 'Change cleaner').click();
  await page.getByRole('radio', { name: 'Marek Kowalski' }).click();
  await button(page, 'Send offer').click();

  await expect(status(page, 'Offered to Marek Kowalski')).toBeVisible();
  expect(await marek.call(calls.getJobOffer, { params })).toMatchObject({
    status: 'pending',
    scheduledStart: '2027-03-10T13:30:00.000Z',
    pet: true,
    guestsEstimated: true,
    note: 'The cot stays up.',
    extraTasks: [{ title: 'Water the lemon tree' }],
  });

  await button(page, 'More actions').click();
  await button(page, 'Cancel cleaning').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel cleaning' }).click();
  await expect(button(page, 'Restore cleaning')).toBeVisible();
});
