export default {
  add: 'Aggiungi un calendario',
  empty: {
    title: 'Ancora nessun calendario',
    message:
      'Aggiungi il calendario Airbnb, Booking.com o Vrbo di questo immobile e ogni partenza diventerà una pulizia.',
    forManagers:
      'Quando un titolare aggiunge i calendari di questo immobile, ogni partenza diventa una pulizia.',
  },
  counts: {
    stays_one: '{{count}}\u00A0soggiorno',
    stays_other: '{{count}}\u00A0soggiorni',
    blocks_one: '{{count}}\u00A0blocco',
    blocks_other: '{{count}}\u00A0blocchi',
    created_one: '{{count}}\u00A0pulizia creata',
    created_other: '{{count}}\u00A0pulizie create',
    cancelled_one: '{{count}}\u00A0pulizia annullata',
    cancelled_other: '{{count}}\u00A0pulizie annullate',
  },
  month: {
    blocked: 'Bloccato',
    cleaning: 'Pulizia',
    cleaningAt: 'Pulizia alle {{time}}',
  },
  source: {
    synced: 'Sincronizzato {{ago}}',
    lastSynced: 'Ultima sincronizzazione: {{when}}',
    notSynced: 'Non ancora sincronizzato',
    syncNow: 'Sincronizza {{name}} ora',
    actions: 'Altre azioni per {{name}}',
    replace: 'Sostituisci il link',
    replaceHint: 'Restano le pulizie di ogni soggiorno presente anche nel nuovo link.',
    connection: 'Apri il collegamento',
    remove: 'Rimuovi il calendario',
    removeTitle: 'Rimuovere {{name}}?',
    removeCancelsNone:
      'Nessuna pulizia verrà annullata. Le nuove prenotazioni di questo calendario non avranno più una pulizia.',
    removeCancels_one: 'Verrà annullata {{count}} pulizia futura e il suo addetto sarà avvisato.',
    removeCancels_other: 'Verranno annullate {{count}} pulizie future e i loro addetti saranno avvisati.',
    removed: 'Calendario {{name}} rimosso',
    unreadable_one: '{{count}} voce ha date illeggibili. Correggila in {{name}}.',
    unreadable_other: '{{count}} voci hanno date illeggibili. Correggile in {{name}}.',
  },
  errors: {
    gone: '{{name}} non riconosce più questo link. Le tue pulizie restano.',
    denied:
      '{{name}} rifiuta questo link. Copiane uno nuovo dalle impostazioni del calendario. Le tue pulizie restano.',
    busy: '{{name}} ci ha chiesto di attendere: riproveremo appena possibile. Le tue pulizie restano.',
    down: '{{name}} ha un problema e continueremo a provare. Le tue pulizie restano.',
    unreachable: '{{name}} non è raggiungibile e continueremo a provare. Le tue pulizie restano.',
    timedOut:
      '{{name}} ha impiegato più di {{seconds}} secondi a rispondere e continueremo a provare. Le tue pulizie restano.',
    privateAddress:
      'Questo link ora porta a una rete privata. Sostituiscilo con uno pubblico. Le tue pulizie restano.',
    tooManyRedirects:
      'Questo link reindirizza più di {{redirects}} volte. Copiane uno nuovo. Le tue pulizie restano.',
    tooLarge:
      'Questo calendario ha superato i {{megabytes}} MB. Usa un link solo per questo immobile. Le tue pulizie restano.',
    tooManyEvents:
      'Questo calendario ha più di {{events, number}} eventi. Usa un link solo per questo immobile. Le tue pulizie restano.',
    notCalendar:
      '{{name}} ha inviato qualcosa che non è un calendario. Se continua, copia un nuovo link. Le tue pulizie restano.',
    damaged: 'Non siamo riusciti a leggere il calendario di {{name}} e riproveremo. Le tue pulizie restano.',
    suddenlyEmpty:
      'All’improvviso {{name}} non mostra prenotazioni: di solito è un suo guasto. Le tue pulizie restano.',
    keyRefused: '{{name}} non accetta più la tua chiave. Inseriscine una nuova. Le tue pulizie restano.',
    listingGone:
      'Questo annuncio non esiste più in {{name}}. Collegane un altro o rimuovi questo calendario. Le tue pulizie restano.',
  },
  entry: {
    kinds: {
      stay: 'Soggiorno {{name}}',
      block: 'Bloccato su {{name}}',
      tentative: 'Richiesta su {{name}}',
      echo: 'Chiuso su {{name}}',
    },
    hints: {
      stay: 'Disattiva se non ci sono ospiti.',
      block: 'Attiva se ci soggiorni tu o degli amici.',
      tentative: 'La pulizia verrà creata alla conferma.',
      echo: 'Queste notti ripetono un soggiorno di un altro calendario.',
    },
    from: 'Dal',
    until: 'Al',
    code: 'Prenotazione {{code}}',
    needsCleaning: 'Serve una pulizia',
    estimated: 'Stima',
    pet: 'Con un animale',
    baby: 'Con un neonato',
    openCleaning: 'Apri la pulizia',
  },
  questions: {
    sameGuests: {
      title: 'Stessi ospiti o nuovi?',
      message:
        'Un soggiorno su {{name}} ora comprende {{day}}, quando gli ospiti potrebbero cambiare. Quel giorno ha una pulizia finché non rispondi.',
      yes: 'Nuovi ospiti',
      no: 'Stessi ospiti',
    },
    hiddenCheckout: {
      title: 'Partono ospiti {{day}}?',
      message:
        '{{name}} mostra chiuse le notti precedenti, ma non dice se ci sono ospiti. Quel giorno non ha ancora una pulizia.',
      yes: 'Aggiungi pulizia',
      no: 'Nessuno parte',
    },
    leftEarly: {
      title: 'Serve una pulizia adesso?',
      message: 'Un soggiorno su {{name}} è stato annullato {{day}}, dopo l’arrivo previsto degli ospiti.',
      yes: 'Aggiungi pulizia',
      no: 'Non serve',
    },
    emptyCalendar: {
      title: 'Tutti questi soggiorni sono stati annullati?',
      message:
        '{{name}} non mostra prenotazioni da {{day}}. Controlla prima lì: le pulizie restano finché non rispondi.',
      yes: 'Mantienile',
      no: 'Annullale',
    },
    cancelAll: 'Annullare tutte le pulizie future di {{name}}?',
    settled: 'Grazie, è tutto chiaro',
  },
  link: {
    where: 'Dov’è pubblicato l’annuncio?',
    other: 'Altro',
    label: 'Link del calendario',
    hint: 'Viene salvato cifrato e il tuo team non lo vede mai.',
    submit: 'Aggiungi calendario',
    software: 'Collega un gestionale',
    softwareHint: 'Hostaway, Beds24 o Smoobu',
    connected: '{{name}} è collegato',
    fromNowOn: 'Lo controlliamo ogni 30 minuti e le pulizie seguono le sue prenotazioni.',
    another: 'Aggiungi un altro calendario',
    steps: {
      airbnb: {
        first: 'In Airbnb, apri Calendario e scegli l’annuncio.',
        second: 'Vai a Disponibilità, Collega i calendari e poi Collega a un altro sito web.',
        third: 'Copia il link del calendario Airbnb e incollalo qui sotto.',
      },
      booking: {
        first: 'Nell’extranet di Booking.com, apri Tariffe e disponibilità.',
        second: 'Scegli Sincronizza i calendari, aggiungi un collegamento e passa all’esportazione.',
        third: 'Copia il link e incollalo qui sotto.',
      },
      vrbo: {
        first: 'In Vrbo, scegli l’immobile e apri Calendario.',
        second: 'Scegli Importa ed esporta, poi Esporta calendario.',
        third: 'Copia il link e incollalo qui sotto.',
      },
      other: {
        first: 'Apri le impostazioni del calendario del tuo sito o software di prenotazione.',
        second: 'Cerca Esporta, Sincronizza o iCal.',
        third: 'Copia il link, che spesso finisce in .ics, e incollalo qui sotto.',
      },
    },
  },
  refusals: {
    notALink: 'Incolla il link intero. Inizia con https:// o webcal://.',
    listingPage:
      'È una pagina del tuo annuncio, non il suo calendario. Copia il link di esportazione dalle impostazioni del calendario.',
    alreadyAdded: 'Questo calendario è già stato aggiunto a {{property}}.',
    tooManyCalendars: 'Un immobile può avere fino a {{limit}} calendari. Rimuovine prima uno.',
    hasNoLink: 'Questo calendario viene da un gestionale e non ha un link da sostituire.',
    alreadySettled: 'Questa domanda è già stata risolta.',
    syncedTooOften: 'Puoi sincronizzare fino a {{limit}} volte al minuto. Riprova tra poco.',
    gone: 'A questo link non c’è nulla. Controlla di averlo copiato per intero.',
    denied: 'Il sito rifiuta questo link. Copiane uno nuovo dalle impostazioni del calendario.',
    busy: 'Il sito sta ricevendo troppe richieste. Riprova tra qualche minuto.',
    down: 'Il sito ha un problema. Riprova tra qualche minuto.',
    unreachable: 'Questo link non è raggiungibile. Controlla che sia scritto bene e riprova.',
    timedOut: 'Il sito ha impiegato più di {{seconds}} secondi a rispondere. Riprova tra qualche minuto.',
    privateAddress: 'Questo link porta a una rete privata. Usane uno raggiungibile da tutta Internet.',
    tooManyRedirects:
      'Questo link reindirizza più di {{redirects}} volte. Copia il link di esportazione dalle impostazioni del calendario.',
    tooLarge: 'Questo calendario supera il limite di {{megabytes}} MB. Usa un link solo per questo immobile.',
    tooManyEvents:
      'Questo calendario supera il limite di {{events, number}} eventi. Usa un link solo per questo immobile.',
    notCalendar:
      'Questo link porta a una pagina web, non a un calendario. Copia il link di esportazione dalle impostazioni del calendario.',
    damaged: 'Questo calendario è incompleto o illeggibile. Riprova o copia un nuovo link.',
  },
};
