export default {
  subtitle: {
    organiser: 'You and your cleaners',
    cleaner: 'You and your organisers',
  },
  empty: {
    title: 'No conversations yet',
    organiser: 'Write to anyone in your team. Replies to your requests arrive here too.',
    cleaner: 'Write to those you work for, or answer a request under Find jobs.',
  },
  start: 'New chat',
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
  notSent: 'Not sent',
  noMessages: 'No messages yet. Say hello.',
  request: 'Request: {{place}}',
  with: 'With {{name}}',
  leave: {
    action: 'Leave chat',
    title: 'Leave this chat?',
    team: 'Nobody can write to you here until you open it again. Your jobs stay as they are.',
    request:
      'Nobody can write to you here any more. If you are waiting for an answer, your interest is withdrawn.',
  },
  refusals: {
    left: 'The cleaner has left this chat.',
    closed: 'This chat is closed.',
    notJoined: 'You can write to them once they have joined.',
    tooMany: 'You can send {{limit}} messages a minute. Try again in a moment.',
  },
};
