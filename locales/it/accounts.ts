export default {
  signInSubject: 'Il tuo codice per accedere a Stayswept',
  signInCode: '{{code}} è il tuo codice per accedere a Stayswept. Vale {{minutes}} minuti. Non condividerlo.',
  emailSubject: 'Conferma il tuo indirizzo e-mail per Stayswept',
  emailCode:
    'Inserisci {{code}} in Stayswept per confermare questo indirizzo. Il codice vale {{minutes}} minuti. Se non l’hai richiesto, ignora questo messaggio.',
  refusals: {
    badPhone: 'Non sembra un numero di telefono. Controlla le cifre e il paese.',
    badEmail: 'Non sembra un indirizzo e-mail. Controlla di averlo scritto bene.',
    badCode: 'Inserisci le sei cifre del messaggio.',
    wrongCode_one: 'Il codice non è corretto. Controlla l’ultimo messaggio: ti resta {{count}} tentativo.',
    wrongCode_other:
      'Il codice non è corretto. Controlla l’ultimo messaggio: ti restano {{count}} tentativi.',
    tooManyTries: 'Il codice non è corretto ed era l’ultimo tentativo. Richiedi un nuovo codice.',
    codeExpired: 'Questo codice non è più valido. Richiedine uno nuovo.',
    codeNotSent: 'Non siamo riusciti a inviare il codice. Riprova tra un minuto.',
    tooManyCodes: 'Puoi richiedere {{limit}} codici all’ora. Riprova tra {{minutes}} min.',
    tooManyCodesFromHere:
      'Questa rete ha raggiunto il limite di {{limit}} codici all’ora. Riprova tra {{minutes}} min.',
  },
};
