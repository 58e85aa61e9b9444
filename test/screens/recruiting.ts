import * as calls from '@/contract/calls';

import { ofProperty, type Shot, tap } from './support/shot';

const recruit = ofProperty('pineCottage', 'recruit');
const search = ofProperty('harbourLoft', 'recruit');

const threadOf = (who, ofRequest) => async (company) => {
  const { threads } = await company[who].call(calls.listThreads, { query: {} });
  return `/chat/${threads.find(({ request }) => Boolean(request) === ofRequest).id}`;
};

export const shots: Shot[] = [
  { name: 'search', who: 'owner', path: search },
  { name: 'request', who: 'owner', path: search, steps: tap('recruiting.request.send') },
  { name: 'replies', who: 'owner', path: recruit },
  { name: 'hire', who: 'owner', path: recruit, steps: tap('recruiting.reply.hire') },
  { name: 'find-jobs', who: 'ines', path: '/find-jobs' },
  { name: 'no-profile', who: 'marek', path: '/find-jobs' },
  { name: 'profile-name', who: 'marek', path: '/profile' },
  ...['home', 'radius', 'languages', 'experience', 'photo'].map((question, index): Shot => ({
    name: `profile-${question}`,
    who: 'ines',
    path: '/profile',
    steps: tap(...Array(index + 1).fill('common.next')),
  })),
  { name: 'chats', who: 'owner', path: '/chat' },
  { name: 'new-chat', who: 'owner', path: '/chat', steps: tap('chat.start') },
  { name: 'no-chats', who: 'marek', path: '/chat' },
  { name: 'reply-thread', who: 'owner', path: threadOf('owner', true), leavesTraces: true },
  { name: 'team-thread', who: 'ines', path: threadOf('ines', false), leavesTraces: true },
];
