export default {
  title: 'Codice di accesso',
  rule: 'Lo vedono solo i titolari e, nel giorno del lavoro, l’addetto. Ogni visualizzazione viene registrata.',
  hidden: 'Il codice è nascosto',
  show: 'Mostra',
  hide: 'Nascondi',
  change: 'Cambia',
  add: 'Aggiungi il codice di accesso',
  none: 'Ancora nessun codice di accesso',
  form: {
    title: 'Nuovo codice di accesso',
    hint: 'Per più porte scrivi ad esempio «Cancello 1234, cassetta 5678».',
    saved: 'Codice di accesso salvato',
  },
  remove: {
    action: 'Rimuovi il codice',
    title: 'Rimuovere il codice di accesso?',
    message: 'Gli addetti dovranno entrare in un altro modo.',
  },
  log: {
    title: 'Registro delle visualizzazioni',
    view: 'Ha visto il codice',
    offlineCopy: 'L’ha salvato sul telefono per la giornata',
    offlineView: 'Ha visto il codice senza campo',
    change: 'Ha impostato il codice',
    removal: 'Ha rimosso il codice',
  },
  refusals: {
    notToday: 'Il codice di accesso è visibile solo nel giorno del lavoro.',
    cancelled: 'Questo lavoro è stato annullato, quindi non ha un codice di accesso.',
  },
};
