export default {
  refusals: {
    invalid: 'Eine Angabe im Formular fehlt oder ist ungültig. Bitte prüfen und erneut versuchen.',
    unreadable: 'Die Anfrage war nicht lesbar. Aktualisieren Sie die App und versuchen Sie es erneut.',
    tooLarge: 'Das ist zu viel auf einmal. Die Grenze liegt bei {{megabytes}} MB.',
    signedOut: 'Sie wurden abgemeldet. Bitte melden Sie sich erneut an.',
    forbidden: 'Sie haben darauf keinen Zugriff.',
    notFound: 'Das gibt es nicht mehr.',
    failed: 'Bei uns ist etwas schiefgelaufen. Bitte versuchen Sie es erneut.',
  },
};
