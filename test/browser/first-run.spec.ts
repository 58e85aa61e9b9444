import type { Page } from '@playwright/test';

import { startFeedServer, stay } from '@/dev/feed-server';

import { expect, test } from './support/fixtures';

const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).tap();

async function answerFiveQuestions(page: Page, name: string) {
  await page.getByLabel('Property name').fill(name);
  await tap(page, 'Next');
  await page.getByLabel('Town').fill('sintra, portugal');
  await tap(page, /^Sintra/);
  await page.getByLabel('Street and number').fill('8 Rua dos Pinheiros');
  for (const step of [3, 4, 5]) {
    await tap(page, 'Next');
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();
  }
  await tap(page, 'Create the checklist');
}

test('the set-up card takes a new host from sign-up to offered cleanings in 20 taps or fewer', async ({
  backend,
  open,
}) => {
  const feeds = await startFeedServer();
  const page = await open(await backend.signIn({ name: undefined }));
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await page.getByText('I organise cleanings').tap();
  await page.getByLabel('Your name').fill('Olivia Hart');
  await tap(page, 'Get started');
  await tap(page, 'Add a property');
  await answerFiveQuestions(page, 'Pine Cottage');
  await expect(page.getByRole('tab', { name: 'Checklist', selected: true })).toBeVisible();
  await tap(page, 'Back');

  await expect(page.getByRole('button', { name: 'Set the exact position' })).toBeVisible();
  await tap(page, 'Add a calendar');
  await page.getByLabel('Calendar link').fill(feeds.serve('cottage', [stay('2027-02-26', '2027-03-01')]));
  await tap(page, 'Add calendar');
  await tap(page, 'Done');
  await expect(page.getByRole('tab', { name: 'Calendars', selected: true })).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Invite a cleaner');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('07400 123456');
  await tap(page, 'Send invitation');
  await tap(page, 'Yes, invite');

  await expect(page.getByRole('button', { name: /Pending.*Pine Cottage.*7400/ })).toBeVisible();
  await expect(page.getByText('Three steps to your first cleaning')).toBeHidden();
  expect(taps).toBeGreaterThan(10);
  expect(taps).toBeLessThanOrEqual(20);
  await feeds.close();
});

test('a cleaner adds a client of their own, and takes a day off that has one of its jobs', async ({
  backend,
  open,
}) => {
  const page = await open(await backend.signIn({ name: 'Inês Carvalho', role: 'cleaner' }));

  await tap(page, 'Add my own client');
  await answerFiveQuestions(page, 'Dona Alice');
  await tap(page, 'Add recurring cleaning');
  await expect(
    page.getByRole('button', { name: /Accepted.*Dona Alice.*My own client.*Weekly/ }),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await tap(page, 'Days off');
  await page.getByRole('checkbox', { name: /^Monday 8 March/ }).tap();
  await expect(page.getByText('You still have a job on a day off.')).toBeVisible();
});
