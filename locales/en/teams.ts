export default {
  you: '{{name}} (you)',
  invited: 'Invited',
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  roles: {
    owner: 'Owner',
    manager: 'Manager',
    cleaner: 'Cleaner',
  },
  sections: {
    owner: 'Owners',
    manager: 'Managers',
    cleaner: 'Cleaners',
  },
  rights: {
    owner:
      'An owner sees and changes everything, entry codes and billing included, and can remove other owners.',
    manager:
      'A manager runs cleanings, cleaners and supplies at the properties you choose. They don’t see billing or calendar links, and see an entry code only for a job of their own.',
    cleaner: 'A cleaner sees only their own jobs, and the entry code on the day.',
  },
  make: {
    owner: {
      action: 'Make an owner',
      question: 'Make {{name}} an owner?',
    },
    manager: {
      action: 'Make a manager',
    },
    cleaner: {
      action: 'Make a cleaner',
      question: 'Make {{name}} a cleaner?',
    },
  },
  alone: {
    title: 'It’s just you so far',
    message: 'Invite your cleaner by phone number. You can give them jobs straight away.',
  },
  invite: {
    cleaner: {
      title: 'Invite a cleaner',
      instead: 'Invite a cleaner instead',
    },
    manager: {
      title: 'Invite a manager',
      instead: 'Invite a manager instead',
    },
    explanation: 'We text them a link. Any jobs you give them wait until they join.',
    phone: 'Mobile number',
    name: 'Name (optional)',
    fromFirm: 'Choose from {{name}}',
    makeDefault: 'Default cleaner of {{name}}',
    send: 'Send invitation',
    question: 'Invite {{phone}}?',
    warning:
      'Check every digit. Whoever has this number can join your team and see the entry codes of their jobs.',
    confirm: 'Yes, invite',
    correct: 'Change the number',
    sent: 'Invitation sent to {{phone}}',
  },
  invitation: {
    from: {
      cleaner: '{{name}} invites you to join as a cleaner.',
      organiser: '{{name}} invites you to join as a manager.',
    },
    join: 'Join',
    decline: 'Decline',
    declineQuestion: 'Decline the invitation from {{name}}?',
    joined: 'You have joined {{name}}',
    switchTo: {
      cleaner: 'You have joined {{name}}. Switch to cleaning in Settings to see your jobs.',
      organiser: 'You have joined {{name}}. Switch to organising in Settings to see its properties.',
    },
  },
  managed: {
    title: 'Properties to manage',
    later: 'You can give this manager properties once you have added some.',
  },
  member: {
    title: 'Team member',
    notJoined: 'Invited, and hasn’t joined yet',
    role: 'Role',
    call: 'Call',
    resend: 'Send the invitation again',
    coming: 'Upcoming jobs',
    nothingComing: 'None yet. Give them one from the Schedule.',
    restOnSchedule: 'The later ones are on the Schedule.',
    months: 'Cleanings and hours',
    nothingDone: 'Finished jobs are added up here, month by month.',
  },
  organisations: {
    title: 'My organisations',
    switch: 'Switch organisation',
    switchFrom: '{{name}}: switch organisation',
    menu: 'Options for {{name}}',
    rename: 'Rename',
    name: 'Organisation name',
    nameHint: 'Cleaners see it on invitations and offers.',
    start: 'Start my own organisation',
    none: 'You aren’t in a team yet',
    howToJoin: 'Ask the people you work for to invite your number, {{phone}}.',
  },
  refusals: {
    notInTeam: 'That person is no longer in the team. Choose somebody else.',
    alreadyMember: 'That is the number of {{name}}, who is already in the team.',
    alreadyInvited:
      'That number has already been invited. You can send the invitation again from the team list.',
    alreadyJoined: 'They have already joined.',
    notJoined: 'They can become an owner once they have joined.',
    ownRole: 'Only another owner can change your role.',
    tooManyInvitations: 'You can send {{limit}} invitations a day. Try again tomorrow.',
  },
};
