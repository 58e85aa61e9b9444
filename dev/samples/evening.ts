import * as calls from '@/contract/calls';

import type { Company } from './company';

/** Yesterday evening every calendar was in sync, and everybody had read their inbox. */
export async function endYesterday(company: Company): Promise<void> {
  const { backend, organisationId, owner, manager, ines, marek } = company;
  company.travelTo(-1, '18:30');
  await owner.call(calls.syncOrganisation, { params: { organisationId } });
  await backend.sweep();
  for (const person of [owner, manager, ines, marek]) {
    const { newest } = await person.call(calls.getUnreadNotices);
    if (newest) await person.call(calls.markNoticesRead, { body: { noticeId: newest.id, andEarlier: true } });
  }
}
