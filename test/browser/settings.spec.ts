import * as calls from '@/contract/calls';

import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';
import { readyForOffline } from './support/phone';

test('a user changes their name, their role and their language', async ({ backend, open }) => {
  const { owner } = await aHost(backend);
  const page = await open(owner, '/settings');
  await page.getByRole('button', { name: 'Change your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Liv Hart');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Liv Hart').first()).toBeVisible();

  await page.getByRole('button', { name: /Switch to cleaning/ }).click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeVisible();
  expect(await owner.call(calls.getAccount)).toMatchObject({
    name: 'Liv Hart',
    role: 'cleaner',
    language: 'de',
  });
});

test('the app opens without signal, says that a change failed, and catches up by itself', async ({
  backend,
  open,
}) => {
  const { owner } = await aHost(backend);
  const page = await open(owner, '/settings', { serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate(() => localStorage['offline-cache'])).toContain('"owner"');
  await readyForOffline(page);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Billing' })).toBeVisible();
  await page.getByRole('button', { name: /Switch to cleaning/ }).click();
  await expect(page.getByRole('alert')).toContainText('can’t reach Stayswept');

  await owner.call(calls.updateAccount, { body: { name: 'Liv Hart' } });
  await page.context().setOffline(false);
  await expect(page.getByText('Liv Hart').first()).toBeVisible();
  await expect(page.getByText('No connection')).toBeHidden();
});

test('signing out revokes the token and leaves nothing that was read on the device', async ({
  backend,
  open,
}) => {
  const { owner } = await aHost(backend);
  const page = await open(owner, '/settings');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('propertyCount');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(stored).not.toMatch(new RegExp(`propertyCount|${owner.name}|${owner.token}`));
  await expect.poll(() => owner.call(calls.getAccount).catch(({ status }) => status)).toBe(401);
});
