import * as calls from '@/contract/calls';
import type { Company } from '@/dev/samples/company';

import { newPhone } from '../support/backend';
import { addSeries, weekly } from '../support/schedules';
import { aNewHost } from './support/new-host';
import { type Shot, tap } from './support/shot';

async function anOfficeManager(company: Company) {
  const { owner, addProperty, addCleaner } = await aNewHost(company);
  const { membershipId } = await addCleaner();
  const { id } = await addProperty({ kind: 'office', name: 'Design studio', defaultCleanerId: membershipId });
  await addSeries(owner, id, { day: company.day(0), recurrence: weekly([1, 3]) });
  return owner;
}

const choose =
  (view: 'week' | 'past' | 'hours'): Shot['steps'] =>
  ({ page, t }) =>
    page.getByRole('radio', { name: t(`schedules.views.${view}`), exact: true }).click();

export const shots: Shot[] = [
  { name: 'day', who: 'owner', path: '/schedule' },
  { name: 'week', who: 'manager', path: '/schedule', steps: choose('week') },
  {
    name: 'go-to-date',
    who: 'owner',
    path: '/schedule',
    steps: tap('schedules.goToDate'),
  },
  {
    name: 'filter',
    who: 'owner',
    path: '/schedule',
    steps: tap('schedules.filters.open', 'schedules.filters.status'),
  },
  {
    name: 'search',
    who: 'owner',
    path: '/schedule',
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('schedules.filters.open') }).click();
      await page.getByLabel(t('schedules.filters.search')).fill('garden');
      await page.getByRole('button', { name: t('schedules.empty.showNext') }).waitFor();
    },
  },
  {
    name: 'assign-several',
    who: 'owner',
    path: '/attention/unassigned',
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('schedules.selection.several') }).click();
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'first-run', who: async (company) => (await aNewHost(company)).owner, path: '/schedule' },
  {
    name: 'set-up',
    path: '/schedule',
    async who(company) {
      const { owner, addProperty } = await aNewHost(company);
      await addProperty({ positionExact: false });
      return owner;
    },
  },
  { name: 'which-property', who: 'owner', path: '/new-cleaning' },
  {
    name: 'new-cleaning',
    who: 'owner',
    path: ({ harbourLoft }) => `/new-cleaning?propertyId=${harbourLoft.id}`,
  },
  {
    name: 'new-series',
    who: 'owner',
    path: ({ gardenStudio }) => `/new-cleaning?propertyId=${gardenStudio.id}&recurring=true`,
  },
  {
    name: 'series-date',
    who: anOfficeManager,
    path: '/schedule',
    steps: ({ page }) => page.getByRole('button', { name: 'Design studio' }).click(),
  },
  {
    name: 'edit-series',
    who: 'ines',
    async path({ ines }) {
      const { jobs } = await ines.call(calls.getAgenda);
      return `/cleanings/${jobs.find(({ seriesId }) => seriesId)?.id}/series`;
    },
  },
  { name: 'today', who: 'ines', path: '/today' },
  { name: 'today-in-progress', who: 'marek', path: '/today' },
  {
    name: 'today-empty',
    who: ({ backend }) => backend.signIn({ phone: newPhone(), name: 'Ana Reis', role: 'cleaner' }),
    path: '/today',
  },
  { name: 'coming', who: 'ines', path: '/my-schedule' },
  { name: 'past', who: 'ines', path: '/my-schedule', steps: choose('past') },
  { name: 'hours', who: 'ines', path: '/my-schedule', steps: choose('hours') },
  { name: 'days-off', who: 'ines', path: '/days-off' },
];
