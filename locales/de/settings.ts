export default {
  subtitle: 'Ihr Konto und Ihre App',
  changeName: 'Namen ändern',
  language: 'Sprache',
  notificationsHint: 'SMS, E-Mail und Ruhezeit',
  profileHint: 'Was Organisatoren in der Nähe sehen',
  switchTo: {
    organiser: {
      title: 'Zum Organisieren wechseln',
      hint: 'Objekte und ein Team verwalten',
    },
    cleaner: {
      title: 'Zum Reinigen wechseln',
      hint: 'Eigene Aufträge sehen und erledigen',
    },
  },
  signOut: {
    action: 'Abmelden',
    question: 'Abmelden?',
    consequence: 'Für die nächste Anmeldung brauchen Sie einen neuen Code.',
  },
  credits: 'Ortsnamen von GeoNames, unter CC BY 4.0',
};
