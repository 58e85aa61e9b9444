import type { Shot } from './support/shot';

const path = ({ harbourLoft }) => `/properties/${harbourLoft.id}/access`;

export const shots: Shot[] = [
  { name: 'code', who: 'owner', path },
  {
    name: 'change',
    who: 'owner',
    path,
    steps: ({ page, t }) => page.getByRole('button', { name: t('entryCodes.change') }).click(),
  },
];
