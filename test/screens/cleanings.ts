import type { ParseKeys } from 'i18next';

import type { Company } from '@/dev/samples/company';

import type { Shot } from './support/shot';

type Place = 'harbourLoft' | 'gardenStudio' | 'pineCottage';

const pathTo = (screen: 'offers' | 'cleanings', place: Place, day: number) => async (company: Company) =>
  `/${screen}/${(await company.cleaningAt(company[place], day)).id}`;

const tap =
  (label: ParseKeys): Shot['steps'] =>
  ({ page, t }) =>
    page.getByRole('button', { name: t(label), exact: true }).click();

const offer = { who: 'ines', path: pathTo('offers', 'pineCottage', 3) } as const;
const cleaning = { who: 'owner', path: pathTo('cleanings', 'harbourLoft', 5) } as const;

export const shots: Shot[] = [
  { ...offer, name: 'job-offer' },
  { ...offer, name: 'propose', steps: tap('cleanings.offer.propose') },
  { ...offer, name: 'decline', steps: tap('cleanings.offer.cannotTake') },
  { name: 'proposal-sent', who: 'ines', path: pathTo('offers', 'gardenStudio', 1) },
  { name: 'proposal', who: 'owner', path: pathTo('cleanings', 'gardenStudio', 1) },
  { ...cleaning, name: 'cleaning' },
  { ...cleaning, name: 'change-cleaner', steps: tap('cleanings.changeCleaner') },
  { ...cleaning, name: 'change-time', steps: tap('cleanings.detail.changeTime') },
  { ...cleaning, name: 'edit-details', steps: tap('common.edit') },
];
