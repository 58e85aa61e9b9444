import { newPhone } from '../support/backend';
import { press, type Shot } from './support/shot';

export const shots: Shot[] = [
  { name: 'sign-in', who: null, path: '/' },
  {
    name: 'code',
    who: null,
    path: '/',
    async steps({ page, t }) {
      await page.getByRole('textbox', { name: t('shell.signIn.phone') }).fill(newPhone());
      await page.getByRole('button', { name: t('shell.signIn.sendCode') }).click();
      await page.getByLabel(t('shell.code.label')).fill('482');
    },
  },
  {
    name: 'welcome',
    who: ({ backend }) => backend.signIn({ phone: newPhone(), name: undefined }),
    path: '/',
    steps: ({ page }) => page.getByRole('radio').first().click(),
  },
  { name: 'settings-owner', who: 'owner', path: '/settings' },
  { name: 'settings-cleaner', who: 'ines', path: '/settings' },
  {
    name: 'language',
    who: 'manager',
    path: '/settings',
    steps: (scene) => press(scene, scene.t('settings.language')),
  },
  { name: 'not-found', who: 'owner', path: '/no-such-page' },
];
