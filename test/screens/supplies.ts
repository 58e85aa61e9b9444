import { ofProperty, type Shot } from './support/shot';

const path = ofProperty('harbourLoft', 'supplies');

export const shots: Shot[] = [
  { name: 'list', who: 'owner', path },
  { name: 'untracked', who: 'owner', path: ofProperty('pineCottage', 'supplies') },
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
