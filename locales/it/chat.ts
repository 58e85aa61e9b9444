export default {
  subtitle: {
    organiser: 'Tu e i tuoi addetti',
    cleaner: 'Tu e i tuoi organizzatori',
  },
  empty: {
    title: 'Ancora nessuna conversazione',
    organiser: 'Scrivi a chiunque nel tuo team. Qui arrivano anche le risposte alle tue richieste.',
    cleaner: 'Scrivi alle persone per cui lavori o rispondi a una richiesta vicino a te.',
  },
  start: 'Nuova chat',
  message: 'Messaggio',
  send: 'Invia',
  sending: 'Invio…',
  notSent: 'Non inviato',
  noMessages: 'Ancora nessun messaggio. Saluta.',
  request: 'Richiesta: {{place}}',
  with: 'Con {{name}}',
  leave: {
    action: 'Esci dalla chat',
    title: 'Uscire da questa chat?',
    team: 'Nessuno potrà scriverti qui finché non la riapri. I tuoi lavori non cambiano.',
    request: 'Nessuno potrà più scriverti qui. Se aspetti una risposta, il tuo interesse viene ritirato.',
  },
  refusals: {
    left: 'L’addetto è uscito da questa chat.',
    closed: 'Questa chat è chiusa.',
    notJoined: 'Potrai scrivere quando avrà accettato l’invito.',
    tooMany: 'Puoi inviare {{limit}} messaggi al minuto. Riprova tra un attimo.',
  },
};
