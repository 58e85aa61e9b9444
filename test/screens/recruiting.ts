import * as calls from '@/contract/calls';

import type { Shot } from './support/shot';

const recruit = ({ pineCottage }) => `/properties/${pineCottage.id}/recruit`;
const search = ({ harbourLoft }) => `/properties/${harbourLoft.id}/recruit`;

const press =
  (key, times = 1) =>
  async ({ page, t }) => {
    for (let pressed = 0; pressed < times; pressed += 1)
      await page.getByRole('button', { name: t(key), exact: true }).click();
  };

const threadOf = (who, ofRequest) => async (company) => {
  const { threads } = await company[who].call(calls.listThreads, { query: {} });
  return `/chat/${threads.find(({ request }) => Boolean(request) === ofRequest).id}`;
};

export const shots: Shot[] = [
  { name: 'search', who: 'owner', path: search },
  { name: 'request', who: 'owner', path: search, steps: press('recruiting.request.send') },
  { name: 'replies', who: 'owner', path: recruit },
  { name: 'hire', who: 'owner', path: recruit, steps: press('recruiting.reply.hire') },
  { name: 'find-jobs', who: 'ines', path: '/find-jobs' },
  { name: 'no-profile', who: 'marek', path: '/find-jobs' },
  { name: 'profile-name', who: 'marek', path: '/profile' },
  ...['home', 'radius', 'languages', 'experience', 'photo'].map((question, index): Shot => ({
    name: `profile-${question}`,
    who: 'ines',
    path: '/profile',
    steps: press('common.next', index + 1),
  })),
  { name: 'chats', who: 'owner', path: '/chat' },
  { name: 'new-chat', who: 'owner', path: '/chat', steps: press('chat.start') },
  { name: 'no-chats', who: 'marek', path: '/chat' },
  { name: 'reply-thread', who: 'owner', path: threadOf('owner', true) },
  { name: 'team-thread', who: 'ines', path: threadOf('ines', false) },
];
