import * as calls from '@/contract/calls';
import { stay } from '@/dev/feed-server';
import type { Company } from '@/dev/samples/company';

import { aNewHost } from './support/new-host';
import { ofProperty, preparedOnce, press, type Shot, tap } from './support/shot';

const at = (screen: string) => ({ who: 'owner', path: ofProperty('harbourLoft', screen) }) as const;

async function aFirstProperty(company: Company) {
  const { owner, addProperty } = await aNewHost(company);
  const { id } = await addProperty();
  return { owner, params: { propertyId: id }, path: `/properties/${id}/calendars` };
}

async function aStayCutShort(company: Company) {
  const { feeds, day } = company;
  const { owner, params, path } = await aFirstProperty(company);
  const later = stay(day(6), day(9));
  const link = feeds.serve('cut-short', [stay(day(-2), day(3)), later]);
  await owner.call(calls.addCalendar, { params, body: { link } });
  feeds.serve('cut-short', [later]);
  await owner.call(calls.syncProperty, { params });
  return { owner, path };
}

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
  { name: 'none', ...preparedOnce(aFirstProperty) },
  { name: 'question', ...preparedOnce(aStayCutShort) },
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
