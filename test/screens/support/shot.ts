import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { Person } from '@/dev/api-client';
import type { Company } from '@/dev/samples/company';

type FromSamples<Value> = (company: Company) => Value | Promise<Value>;

export interface Scene {
  page: Page;
  t: TFunction;
  company: Company;
}

/** One picture. Each file in `test/screens/` exports its area's as `shots`. */
export interface Shot {
  name: string;
  /** `null` is signed out. */
  who: 'owner' | 'manager' | 'ines' | 'marek' | null | FromSamples<Person>;
  path: string | FromSamples<string>;
  /** What to do once the screen has loaded. Find things by `t(…)`, so that it works in every language. */
  steps?(scene: Scene): Promise<unknown>;
  /** It changes the samples or the clock, so it is taken alone, after the others. */
  leavesTraces?: boolean;
}

export const press = ({ page }: Scene, name: string) => page.getByRole('button', { name }).first().click();

/** Steps that press the buttons with these labels, one after another. */
export const tap =
  (...labels: ParseKeys[]) =>
  async ({ page, t }: Scene) => {
    for (const label of labels)
      await page
        .getByRole('button', { name: t(label), exact: true })
        .last()
        .click();
  };

type Place = 'harbourLoft' | 'oldTownFlat' | 'gardenStudio' | 'pineCottage';

export const ofProperty = (place: Place, screen: string) => (company: Company) =>
  `/properties/${company[place].id}/${screen}`;

export const ofCleaning =
  (place: Place, day: number, screen: 'cleanings' | 'offers' | 'jobs' | 'reports') =>
  async (company: Company) =>
    `/${screen}/${(await company.cleaningAt(company[place], day)).id}`;

/** The person and path of shots that need a setting of their own. The first of them makes it. */
export function preparedOnce(prepare: (company: Company) => Promise<{ owner: Person; path: string }>) {
  let prepared: ReturnType<typeof prepare> | undefined;
  return {
    who: async (company: Company) => (await (prepared ??= prepare(company))).owner,
    path: async () => (await prepared).path,
  };
}
