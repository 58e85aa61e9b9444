export default {
  subtitle: {
    organiser: 'You’re organising',
    cleaner: 'You’re cleaning',
  },
  changeName: 'Change your name',
  language: 'Language',
  notificationsHint: 'SMS, e-mail and quiet hours',
  profileHint: 'What organisers nearby see',
  organisation: 'Organisation',
  account: 'Account',
  switchTo: {
    organiser: {
      title: 'Switch to organising',
      hint: 'Run properties and a team',
    },
    cleaner: {
      title: 'Switch to cleaning',
      hint: 'See and do your own jobs',
    },
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    consequence: 'You’ll need a new code to sign in again.',
  },
  version: 'Stayswept {{version}}',
  credits: 'Place names from GeoNames, under CC BY 4.0',
};
