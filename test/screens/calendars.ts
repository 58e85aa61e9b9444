import { ofProperty, press, type Shot, tap } from './support/shot';

const at = (screen: string) => ({ who: 'owner', path: ofProperty('harbourLoft', screen) }) as const;

export const shots: Shot[] = [
  { name: 'tab', ...at('calendars') },
  {
    name: 'stay',
    ...at('calendars'),
    steps: (scene) => press(scene, scene.t('calendars.entry.kinds.stay', { name: 'Airbnb' })),
  },
  {
    name: 'day',
    ...at('calendars'),
    steps: (scene) => press(scene, scene.t('calendars.entry.kinds.stay', { name: 'Vrbo' })),
  },
  {
    name: 'replace-link',
    ...at('calendars'),
    steps: tap('calendars.source.replace'),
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
