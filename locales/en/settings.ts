export default {
  subtitle: 'Your account and preferences',
  changeName: 'Change your name',
  language: 'Language',
  notificationsHint: 'SMS, e-mail and quiet hours',
  profileHint: 'What organisers nearby see',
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
  credits: 'Place names from GeoNames, under CC BY 4.0',
};
