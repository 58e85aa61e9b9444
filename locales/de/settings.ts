export default {
  subtitle: {
    organiser: 'Sie organisieren',
    cleaner: 'Sie reinigen',
  },
  changeName: 'Namen ändern',
  language: 'Sprache',
  notificationsHint: 'SMS, E-Mail und Ruhezeiten',
  profileHint: 'Was Organisatoren in der Nähe sehen',
  organisation: 'Organisation',
  account: 'Konto',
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
  version: 'Stayswept {{version}}',
  credits: 'Ortsnamen von GeoNames, unter CC BY 4.0',
};
