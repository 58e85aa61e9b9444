import { expect, type Page } from '@playwright/test';

import type { UserRole } from '@/contract/accounts/shapes';

import type { TestBackend } from '../../support/backend';

/** Asks for a code on the first screen, and returns the one that arrives by SMS. */
export async function askForCode(
  page: Page,
  backend: Pick<TestBackend, 'sms'>,
  phone: string,
  typed = phone,
) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(typed);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  return backend.sms.findLast(({ to, text }) => to === phone && /^\d{6} /.test(text))?.text.slice(0, 6) ?? '';
}

/** Signs in through the screens, from the first one. */
export async function signIn(page: Page, backend: Pick<TestBackend, 'sms'>, phone: string) {
  const code = await askForCode(page, backend, phone);
  await page.getByLabel('Sign-in code').fill(code);
}

/** Signs a new number in through the screens, and answers the welcome screen. */
export async function signUp(
  page: Page,
  backend: TestBackend,
  { phone, name, role }: { phone: string; name: string; role: UserRole },
) {
  await signIn(page, backend, phone);
  await page.getByText(role === 'organiser' ? 'I organise cleanings' : 'I clean', { exact: true }).click();
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Get started' }).click();
}
