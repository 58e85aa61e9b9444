import type { Shot } from './support/shot';

type Scene = Parameters<NonNullable<Shot['steps']>>[0];

const tap = ({ page }: Scene, name: string) => page.getByRole('button', { name }).first().click();

const at = (place: string): Pick<Shot, 'who' | 'path'> => ({
  who: 'owner',
  path: ({ harbourLoft }) => `/properties/${harbourLoft.id}/${place}`,
});

export const shots: Shot[] = [
  { name: 'tab', ...at('calendars') },
  {
    name: 'stay',
    ...at('calendars'),
    steps: (scene) => tap(scene, scene.t('calendars.entry.kinds.stay', { name: 'Airbnb' })),
  },
  {
    name: 'day',
    ...at('calendars'),
    steps: (scene) => tap(scene, scene.t('calendars.entry.kinds.stay', { name: 'Vrbo' })),
  },
  {
    name: 'replace-link',
    ...at('calendars'),
    steps: (scene) => tap(scene, scene.t('calendars.source.replace')),
  },
  { name: 'add', ...at('add-calendar') },
  {
    name: 'add-listing-page',
    ...at('add-calendar'),
    async steps({ page, t }) {
      await page.getByLabel(t('calendars.link.label')).fill('https://www.airbnb.com/rooms/48170');
      await page.keyboard.press('Enter');
    },
  },
];
