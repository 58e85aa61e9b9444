import * as calls from '@/contract/calls';
import { NOTICE_EVENT } from '@/contract/notices/shapes';
import type { Company } from '@/dev/samples/company';

import { inboxOf, tokenIn } from '../support/messages';
import type { Shot } from './support/shot';

/** Of the links that the samples' cleaners were sent, the one with the most offers left. */
async function fullestLink({ backend }: Company) {
  const tokens = backend.sms.map(({ text }) => tokenIn(text)).filter(Boolean);
  const links = await Promise.all(
    tokens.map(async (token) => ({
      token,
      ...(await backend.call(calls.getOfferLink, { params: { token } })),
    })),
  );
  return `/o/${links.sort((one, other) => other.offers.length - one.offers.length)[0].token}`;
}

export const shots: Shot[] = [
  { name: 'inbox-organiser', who: 'owner', path: '/inbox' },
  { name: 'inbox-cleaner', who: 'ines', path: '/inbox' },
  {
    name: 'banner',
    who: 'owner',
    path: '/schedule',
    leavesTraces: true,
    async steps({ company: { backend, owner } }) {
      for (const notice of (await inboxOf(owner)).slice(0, 1))
        backend.ctx.live.emit({ userIds: [owner.id] }, NOTICE_EVENT, notice);
    },
  },
  { name: 'settings', who: 'ines', path: '/settings/notifications' },
  {
    name: 'add-email',
    who: 'ines',
    path: '/settings/notifications',
    steps: ({ page, t }) => page.getByText(t('notices.email.add')).click(),
  },
  { name: 'link', who: null, path: fullestLink },
  { name: 'link-ended', who: null, path: '/o/ended' },
];
