import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Person } from '@/dev/api-client';
import type { Company } from '@/dev/samples/company';

type FromSamples<Value> = (company: Company) => Value | Promise<Value>;

/** One picture. Each file in `test/screens/` exports its area's as `shots`. */
export interface Shot {
  name: string;
  /** `null` is signed out. */
  who: 'owner' | 'manager' | 'ines' | 'marek' | null | FromSamples<Person>;
  path: string | FromSamples<string>;
  /** What to do once the screen has loaded. Find things by `t(…)`, so that it works in every language. */
  steps?(scene: { page: Page; t: TFunction; company: Company }): Promise<unknown>;
}
