export default {
  subtitle: 'Il tuo account e le tue preferenze',
  changeName: 'Cambia il tuo nome',
  language: 'Lingua',
  notificationsHint: 'SMS, e-mail e ore di silenzio',
  profileHint: 'Cosa vedono gli organizzatori in zona',
  switchTo: {
    organiser: {
      title: 'Passa a organizzare',
      hint: 'Gestisci immobili e un team',
    },
    cleaner: {
      title: 'Passa alle pulizie',
      hint: 'Vedi e svolgi i tuoi lavori',
    },
  },
  signOut: {
    action: 'Esci',
    question: 'Vuoi uscire?',
    consequence: 'Ti servirà un nuovo codice per accedere di nuovo.',
  },
  credits: 'Nomi dei luoghi da GeoNames, con licenza CC BY 4.0',
};
