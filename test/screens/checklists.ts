import type { Page } from '@playwright/test';

import type { Shot } from './support/shot';

const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

const at = (place: string): Pick<Shot, 'who' | 'path'> => ({
  who: 'owner',
  path: ({ gardenStudio }) => `/properties/${gardenStudio.id}/${place}`,
});

export const shots: Shot[] = [
  { name: 'tab', ...at('checklist') },
  { name: 'task', ...at('checklist'), steps: ({ page, t }) => tap(page, t('library.tasks.air')) },
  {
    name: 'room-menu',
    ...at('checklist'),
    steps: ({ page, t }) => tap(page, t('checklists.actionsFor', { name: t('library.rooms.kitchen') })),
  },
  { name: 'library', ...at('library') },
  { name: 'library-theme', ...at('library/floors') },
  { name: 'copy', ...at('checklist'), steps: ({ page, t }) => tap(page, t('checklists.copy.title')) },
  {
    name: 'copied',
    ...at('checklist'),
    async steps({ page, t, company }) {
      await tap(page, t('checklists.copy.title'));
      await page.getByRole('radio', { name: company.pineCottage.name }).click();
      await tap(page, t('checklists.copy.action'));
    },
  },
];
