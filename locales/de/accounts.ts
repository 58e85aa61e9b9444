export default {
  signInSubject: 'Ihr Anmeldecode für Stayswept',
  signInCode:
    '{{code}} ist Ihr Anmeldecode für Stayswept. Er gilt {{minutes}} Minuten. Geben Sie ihn nie weiter.',
  emailSubject: 'Bestätigen Sie Ihre E-Mail-Adresse für Stayswept',
  emailCode:
    'Geben Sie {{code}} in Stayswept ein, um diese Adresse zu bestätigen. Der Code gilt {{minutes}} Minuten. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese Nachricht.',
  refusals: {
    badPhone: 'Das sieht nicht nach einer Telefonnummer aus. Prüfen Sie Ziffern und Land.',
    badEmail: 'Das sieht nicht nach einer E-Mail-Adresse aus. Prüfen Sie die Eingabe.',
    badCode: 'Geben Sie die sechs Ziffern aus der Nachricht ein.',
    wrongCode_one:
      'Der Code stimmt nicht. Prüfen Sie die neueste Nachricht: Sie haben noch {{count}} Versuch.',
    wrongCode_other:
      'Der Code stimmt nicht. Prüfen Sie die neueste Nachricht: Sie haben noch {{count}} Versuche.',
    tooManyTries: 'Der Code stimmt nicht, und das war der letzte Versuch. Fordern Sie einen neuen an.',
    codeExpired: 'Dieser Code gilt nicht mehr. Fordern Sie einen neuen an.',
    codeNotSent: 'Der Code konnte nicht gesendet werden. Versuchen Sie es in einer Minute erneut.',
    tooManyCodes:
      'Sie können {{limit}} Codes pro Stunde anfordern. Versuchen Sie es in {{minutes}} Min. erneut.',
    tooManyCodesFromHere:
      'Dieses Netz hat die Grenze von {{limit}} Codes pro Stunde erreicht. Versuchen Sie es in {{minutes}} Min. erneut.',
  },
};
