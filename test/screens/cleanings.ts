import { ofCleaning, type Shot, tap } from './support/shot';

const offer = { who: 'ines', path: ofCleaning('pineCottage', 3, 'offers') } as const;
const cleaning = { who: 'owner', path: ofCleaning('harbourLoft', 5, 'cleanings') } as const;

export const shots: Shot[] = [
  { ...offer, name: 'job-offer' },
  { ...offer, name: 'propose', steps: tap('cleanings.offer.propose') },
  { ...offer, name: 'decline', steps: tap('cleanings.offer.cannotTake') },
  { name: 'proposal-sent', who: 'ines', path: ofCleaning('gardenStudio', 1, 'offers') },
  { name: 'proposal', who: 'owner', path: ofCleaning('gardenStudio', 1, 'cleanings') },
  { ...cleaning, name: 'cleaning' },
  { name: 'unassigned', who: 'owner', path: ofCleaning('pineCottage', 0, 'cleanings') },
  { ...cleaning, name: 'change-cleaner', steps: tap('cleanings.changeCleaner') },
  { ...cleaning, name: 'change-time', steps: tap('cleanings.detail.changeTime') },
  { ...cleaning, name: 'edit-details', steps: tap('common.edit') },
];
