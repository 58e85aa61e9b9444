import { ofProperty, type Shot, tap } from './support/shot';

const path = ofProperty('harbourLoft', 'access');

export const shots: Shot[] = [
  { name: 'code', who: 'owner', path },
  {
    name: 'change',
    who: 'owner',
    path,
    steps: tap('entryCodes.change'),
  },
];
