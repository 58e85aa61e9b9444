import type { Profile } from '../api-client';

export const SAMPLE_PEOPLE = {
  owner: { phone: '+351910000001', name: 'Olivia Hart', role: 'organiser', part: 'owner of Tagus Stays' },
  manager: {
    phone: '+351910000002',
    name: 'Miguel Santos',
    role: 'organiser',
    part: 'manager of two of its properties',
  },
  ines: { phone: '+351910000003', name: 'Inês Carvalho', role: 'cleaner', part: 'self-employed cleaner' },
  marek: { phone: '+351910000004', name: 'Marek Kowalski', role: 'cleaner', part: 'cleaner' },
} satisfies Record<string, Profile & { part: string }>;
