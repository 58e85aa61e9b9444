import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const tap = (page: Page, name: Name) => button(page, name).tap();
export const choose = (page: Page, name: Name) => page.getByRole('radio', { name }).tap();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

const hasFocus = (field: Locator) => field.evaluate((element) => element === document.activeElement);

/** Types as a person does, who must first tap a field that lacks the focus. */
export async function type(page: Page, name: string, text: string) {
  const field = page.getByRole('textbox', { name });
  if (!(await hasFocus(field))) await field.tap();
  await field.fill(text);
}

/** Goes through the Add property wizard with its usual answers. */
export async function answerFiveQuestions(page: Page, name: string) {
  await type(page, 'Property name', name);
  await tap(page, 'Next');
  await type(page, 'Town', 'sintra, portugal');
  await tap(page, /^Sintra/);
  await type(page, 'Street and number', '8 Rua dos Pinheiros');
  for (const step of [3, 4, 5]) {
    await tap(page, 'Next');
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();
  }
  await tap(page, 'Create the checklist');
}
