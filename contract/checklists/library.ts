import { z } from 'zod';

import type { Frequency, RoomKind } from './shapes';

export const THEMES = [
  'kitchen',
  'bathroom',
  'bedroom',
  'living',
  'floors',
  'laundry',
  'finishing',
  'deep',
  'outdoors',
  'pets',
  'babies',
  'office',
] as const;
export type LibraryTheme = (typeof THEMES)[number];

interface LibraryTask {
  theme: LibraryTheme;
  /** Where it goes unless the organiser chooses otherwise. */
  room: RoomKind;
  frequency: Frequency;
  photoRequired?: boolean;
}

const tasks = {
  dishes: { theme: 'kitchen', room: 'kitchen', frequency: 'every' },
  worktops: { theme: 'kitchen', room: 'kitchen', frequency: 'every', photoRequired: true },
  hob: { theme: 'kitchen', room: 'kitchen', frequency: 'every' },
  fridge: { theme: 'kitchen', room: 'kitchen', frequency: 'every' },
  microwave: { theme: 'kitchen', room: 'kitchen', frequency: 'every' },
  coffeeMachine: { theme: 'kitchen', room: 'kitchen', frequency: 'every' },
  cupboards: { theme: 'kitchen', room: 'kitchen', frequency: 'weekly' },

  toilet: { theme: 'bathroom', room: 'bathroom', frequency: 'every' },
  shower: { theme: 'bathroom', room: 'bathroom', frequency: 'every', photoRequired: true },
  basin: { theme: 'bathroom', room: 'bathroom', frequency: 'every' },
  drains: { theme: 'bathroom', room: 'bathroom', frequency: 'every' },
  wallTiles: { theme: 'bathroom', room: 'bathroom', frequency: 'weekly' },
  descaleTaps: { theme: 'bathroom', room: 'bathroom', frequency: 'monthly' },
  grout: { theme: 'bathroom', room: 'bathroom', frequency: 'monthly' },

  makeBeds: { theme: 'bedroom', room: 'bedroom', frequency: 'every', photoRequired: true },
  bedside: { theme: 'bedroom', room: 'bedroom', frequency: 'every' },
  leftBehind: { theme: 'bedroom', room: 'bedroom', frequency: 'every' },
  protectors: { theme: 'bedroom', room: 'bedroom', frequency: 'every' },
  wardrobe: { theme: 'bedroom', room: 'bedroom', frequency: 'weekly' },
  bedBugs: { theme: 'bedroom', room: 'bedroom', frequency: 'weekly' },
  mattress: { theme: 'bedroom', room: 'bedroom', frequency: 'monthly' },

  dust: { theme: 'living', room: 'living', frequency: 'every' },
  sofa: { theme: 'living', room: 'living', frequency: 'every', photoRequired: true },
  air: { theme: 'living', room: 'general', frequency: 'every' },
  touchPoints: { theme: 'living', room: 'general', frequency: 'every' },
  glass: { theme: 'living', room: 'living', frequency: 'weekly' },

  vacuum: { theme: 'floors', room: 'leaving', frequency: 'every' },
  mop: { theme: 'floors', room: 'leaving', frequency: 'every' },
  behindFurniture: { theme: 'floors', room: 'general', frequency: 'monthly' },
  stairs: { theme: 'floors', room: 'general', frequency: 'every' },
  carpetStains: { theme: 'floors', room: 'general', frequency: 'weekly' },

  collectLinen: { theme: 'laundry', room: 'general', frequency: 'every' },
  towels: { theme: 'laundry', room: 'bathroom', frequency: 'every' },
  teaTowels: { theme: 'laundry', room: 'kitchen', frequency: 'every' },
  stains: { theme: 'laundry', room: 'general', frequency: 'every' },
  washLinen: { theme: 'laundry', room: 'general', frequency: 'every' },
  lintFilter: { theme: 'laundry', room: 'general', frequency: 'weekly' },
  blankets: { theme: 'laundry', room: 'general', frequency: 'monthly' },

  toiletries: { theme: 'finishing', room: 'bathroom', frequency: 'every' },
  pantry: { theme: 'finishing', room: 'kitchen', frequency: 'every' },
  bins: { theme: 'finishing', room: 'leaving', frequency: 'every' },
  welcome: { theme: 'finishing', room: 'leaving', frequency: 'every' },
  testDevices: { theme: 'finishing', room: 'leaving', frequency: 'every' },
  switchOff: { theme: 'finishing', room: 'leaving', frequency: 'every' },
  lockUp: { theme: 'finishing', room: 'leaving', frequency: 'every' },
  alarms: { theme: 'finishing', room: 'general', frequency: 'monthly' },

  oven: { theme: 'deep', room: 'kitchen', frequency: 'monthly' },
  hood: { theme: 'deep', room: 'kitchen', frequency: 'monthly' },
  kettle: { theme: 'deep', room: 'kitchen', frequency: 'monthly' },
  dishwasher: { theme: 'deep', room: 'kitchen', frequency: 'monthly' },
  windows: { theme: 'deep', room: 'general', frequency: 'monthly' },
  cobwebs: { theme: 'deep', room: 'general', frequency: 'weekly' },
  vents: { theme: 'deep', room: 'general', frequency: 'monthly' },

  terrace: { theme: 'outdoors', room: 'outdoors', frequency: 'every' },
  gardenFurniture: { theme: 'outdoors', room: 'outdoors', frequency: 'every' },
  barbecue: { theme: 'outdoors', room: 'outdoors', frequency: 'every' },
  pool: { theme: 'outdoors', room: 'outdoors', frequency: 'every', photoRequired: true },
  plants: { theme: 'outdoors', room: 'outdoors', frequency: 'weekly' },
  doorstep: { theme: 'outdoors', room: 'outdoors', frequency: 'weekly' },

  petHair: { theme: 'pets', room: 'living', frequency: 'pet' },
  petBowls: { theme: 'pets', room: 'kitchen', frequency: 'pet' },
  petBed: { theme: 'pets', room: 'general', frequency: 'pet' },
  petSmells: { theme: 'pets', room: 'general', frequency: 'pet' },
  petDamage: { theme: 'pets', room: 'general', frequency: 'pet', photoRequired: true },

  cot: { theme: 'babies', room: 'general', frequency: 'baby' },
  highChair: { theme: 'babies', room: 'kitchen', frequency: 'baby' },
  changingMat: { theme: 'babies', room: 'general', frequency: 'baby' },
  toys: { theme: 'babies', room: 'general', frequency: 'baby' },
  babySafety: { theme: 'babies', room: 'general', frequency: 'baby' },

  desks: { theme: 'office', room: 'office', frequency: 'every' },
  paperBins: { theme: 'office', room: 'office', frequency: 'every' },
  meetingTables: { theme: 'office', room: 'office', frequency: 'every' },
  keyboards: { theme: 'office', room: 'office', frequency: 'weekly' },
  printers: { theme: 'office', room: 'office', frequency: 'weekly' },
  reception: { theme: 'office', room: 'general', frequency: 'every' },
} satisfies Record<string, LibraryTask>;

export type LibraryKey = keyof typeof tasks;

/** The ready-made tasks. Their titles are in `locales/`, under the same keys. */
export const LIBRARY: Record<LibraryKey, LibraryTask> = tasks;

export const libraryKey = z.enum(Object.keys(tasks) as LibraryKey[]);
