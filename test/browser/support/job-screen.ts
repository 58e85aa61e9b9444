import type { Page } from '@playwright/test';

export const step = (page: Page, name: string) => page.getByRole('radio', { name });
export const task = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
