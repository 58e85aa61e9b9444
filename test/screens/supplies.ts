import type { Shot } from './support/shot';

const path = ({ harbourLoft }) => `/properties/${harbourLoft.id}/supplies`;

export const shots: Shot[] = [
  { name: 'list', who: 'owner', path },
  { name: 'untracked', who: 'owner', path: ({ pineCottage }) => `/properties/${pineCottage.id}/supplies` },
  {
    name: 'stock',
    who: 'owner',
    path,
    steps: ({ page, t }) => page.getByText(t('supplies.usual.soap'), { exact: true }).click(),
  },
  {
    name: 'edit',
    who: 'owner',
    path,
    steps: ({ page, t }) => page.getByLabel(t('supplies.edit', { name: t('supplies.usual.soap') })).click(),
  },
];
