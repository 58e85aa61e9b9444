export default {
  invitation:
    '{{person}} invites you to join {{organisation}} on Stayswept. Sign in with this number: {{link}}',
  invitationToTeam:
    '{{organisation}} invites you to join their team on Stayswept. Sign in with this number: {{link}}',
  sms: { answer: 'Answer: {{link}}' },
  moreNotices_one: '{{count}} more notice is in the app.',
  moreNotices_other: '{{count}} more notices are in the app.',
  mail: {
    subjectWithMore: '{{title}} (+{{more}})',
    answer: 'See and answer',
    open: 'Open in Stayswept',
    localTimes: 'Times are those at the property.',
    settings: 'Choose what is sent to you',
  },
  link: {
    answeredTitle: 'Thank you, that’s everything',
    answeredMessage:
      'The organiser has your answer. Your schedule, checklists and entry codes are in the app.',
    endedTitle: 'Nothing left to answer here',
    endedMessage:
      'The offers in this link have been answered, changed or withdrawn. Look for a newer message, or see your jobs in the app.',
    openApp: 'Open Stayswept',
  },
  refusals: {
    linkEnded: 'This link no longer answers that offer. Look for a newer message, or open the app.',
  },
};
