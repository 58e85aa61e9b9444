import * as calls from '@/contract/calls';
import type { ProfileInput } from '@/contract/recruiting/shapes';

import type { Person } from '../api-client';
import { chatClient } from '../chat-client';
import type { Company } from './company';

type Answers = Omit<ProfileInput, 'listed'>;

const QUELUZ = { town: 'Queluz', lat: 38.7566, lng: -9.2545 };
const COLARES = { town: 'Colares', lat: 38.7989, lng: -9.447 };
const OEIRAS = { town: 'Oeiras', lat: 38.691, lng: -9.3109 };
const LISBON = { town: 'Lisbon', lat: 38.7251, lng: -9.1498 };
const MEM_MARTINS = { town: 'Mem Martins', lat: 38.7944, lng: -9.3428 };
const CASCAIS = { town: 'Cascais', lat: 38.6979, lng: -9.4215 };

const NEIGHBOURS: Record<string, Answers> = {
  'Ana Pereira': { home: MEM_MARTINS, radiusKm: 10, languages: ['pt'], experience: 'some' },
  'Lucía Romero': { home: CASCAIS, radiusKm: 30, languages: ['es', 'pt', 'en'], experience: 'seasoned' },
  'Tiago Lopes': { home: OEIRAS, radiusKm: 20, languages: ['pt', 'en'], experience: 'starting' },
  'Fatou Diallo': { home: LISBON, radiusKm: 30, languages: ['fr', 'pt'], experience: 'some' },
};

function list(cleaner: Person, answers: Answers): Promise<unknown> {
  return cleaner.call(calls.saveCleanerProfile, { body: { ...answers, listed: true } });
}

async function converse(
  company: Company,
  threadId: string,
  lines: [time: string, by: Person, text: string][],
): Promise<void> {
  for (const [time, by, text] of lines) {
    company.travelTo(-1, time);
    await chatClient(company.backend, by).say(threadId, text);
  }
}

/** Yesterday: Pine Cottage's request and its first reply, and a word between Inês and the owner. */
export async function recruitAndChat(company: Company): Promise<void> {
  const { backend, owner, ines, pineCottage } = company;
  company.travelTo(-1, '15:00');
  await list(ines, { home: QUELUZ, radiusKm: 20, languages: ['pt', 'en'], experience: 'seasoned' });
  for (const [index, [name, answers]] of Object.entries(NEIGHBOURS).entries()) {
    await list(await backend.signIn({ phone: `+35191000002${index}`, name, role: 'cleaner' }), answers);
  }
  const beatriz = await backend.signIn({ phone: '+351910000019', name: 'Beatriz Nunes', role: 'cleaner' });
  await list(beatriz, { home: COLARES, radiusKm: 20, languages: ['pt', 'en'], experience: 'seasoned' });

  const request = await owner.call(calls.sendRecruitRequest, {
    params: { propertyId: pineCottage.id },
    body: { radiusKm: 20, message: 'One or two changeovers a week, mostly on Saturdays. Linen is provided.' },
  });
  await converse(company, await chatClient(backend, beatriz).showInterest(request.id), [
    ['16:05', beatriz, 'Good afternoon! I live ten minutes away and my Saturdays are free.'],
    ['16:20', owner, 'That sounds ideal. Guests often bring dogs. Would that be all right?'],
    ['16:24', beatriz, 'No problem at all. I could start next week.'],
  ]);

  const { threadId } = await ines.call(calls.openTeamThread, {
    params: { membershipId: ines.membershipId },
    body: {},
  });
  await converse(company, threadId, [
    ['17:40', ines, 'Harbour Loft is down to its last set of towels.'],
    ['17:52', owner, 'Thank you! The laundry delivers before ten, so they will be there when you arrive.'],
  ]);
}
