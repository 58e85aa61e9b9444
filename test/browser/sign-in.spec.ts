import * as calls from '@/contract/calls';

import { newPhone } from '../support/backend';
import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';
import { askForCode, signIn, signUp } from './support/sign-in';

test('a new organiser signs in after a mistyped number and a wrong code, and stays signed in', async ({
  backend,
  open,
}) => {
  const page = await open(null);
  const number = page.getByRole('textbox', { name: 'Mobile number' });
  await number.fill('07400 12');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('alert')).toContainText('number');
  await expect(number).toHaveValue('07400 12');

  const code = await askForCode(page, backend, '+447400123456', '07400 123 456');
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByRole('radio', { name: /I organise cleanings/ }).click();
  await page.keyboard.type('Olivia Hart\n');
  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
  await page.reload();
  await expect(page).toHaveTitle('Schedule · Stayswept');
});

test('a new cleaner is led to their profile', async ({ backend, open }) => {
  const page = await open(null);
  await signUp(page, backend, { phone: newPhone(), name: 'Inês Carvalho', role: 'cleaner' });
  await expect(page).toHaveURL('/profile');
});

test('a link opened while signed out leads there after sign-in, with the tabs behind it', async ({
  backend,
  open,
}) => {
  const { owner } = await aHost(backend);
  const page = await open(null, '/no-such-page');
  await expect(page.getByText('Ready for every guest')).toBeVisible();
  await page.reload();
  await signIn(page, backend, owner.phone);
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/schedule');
});

test('the first screen speaks the phone’s language, and the code comes in the one chosen', async ({
  backend,
  open,
}) => {
  const page = await open(null, '/', { locale: 'de-AT' });
  await page.getByRole('button', { name: 'Deutsch', exact: true }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.getByRole('textbox', { name: 'Numéro de portable' }).fill('0664 1234567');
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  await expect(page.getByText('Saisissez votre code')).toBeVisible();
  expect(backend.sms).toMatchObject([{ to: '+436641234567', text: expect.stringContaining('votre code') }]);
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('a session that ends elsewhere returns the app to sign-in', async ({ backend, open }) => {
  const { owner } = await aHost(backend);
  const page = await open(owner, '/settings');
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await owner.call(calls.signOut);
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toBeVisible();
  await expect(page.getByText('You have been signed out.')).toBeVisible();
});
