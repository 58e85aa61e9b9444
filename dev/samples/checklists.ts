import * as calls from '@/contract/calls';

import type { Company } from './company';

/** The cottage has a garden and a sauna, which its first checklist knows nothing of. */
export async function tailorChecklist({ owner, pineCottage }: Company): Promise<void> {
  const params = { propertyId: pineCottage.id };
  for (const key of ['terrace', 'barbecue'] as const)
    await owner.call(calls.addLibraryTask, { params, body: { key } });
  await owner.call(calls.addLibraryTask, { params, body: { key: 'plants', title: 'Water the lemon trees' } });
  await owner.call(calls.skipLibraryTask, { params, body: { key: 'pool', skipped: true } });

  const sauna = await owner.call(calls.addRoom, { params, body: { name: 'Sauna' } });
  await owner.call(calls.addTask, {
    params,
    body: {
      roomId: sauna.id,
      title: 'Scrub the benches and leave the door ajar',
      frequency: 'every',
      photoRequired: false,
    },
  });
}
