export default {
  you: '{{name}} (tu)',
  invited: 'Invitato',
  people_one: '{{count}} persona',
  people_other: '{{count}} persone',
  roles: {
    owner: 'Titolare',
    manager: 'Responsabile',
    cleaner: 'Addetto',
  },
  sections: {
    owner: 'Titolari',
    manager: 'Responsabili',
    cleaner: 'Addetti',
  },
  rights: {
    owner:
      'Un titolare vede e modifica tutto, compresi codici di accesso e fatturazione, e può rimuovere altri titolari.',
    manager:
      'Un responsabile gestisce pulizie, addetti e scorte degli immobili che scegli. Non vede la fatturazione né i link dei calendari, e vede il codice di accesso solo per i propri lavori.',
    cleaner: 'Un addetto vede solo i propri lavori, e il codice di accesso il giorno stesso.',
  },
  make: {
    owner: {
      action: 'Rendi titolare',
      question: 'Rendere {{name}} titolare?',
    },
    manager: {
      action: 'Rendi responsabile',
    },
    cleaner: {
      action: 'Rendi addetto',
      question: 'Rendere {{name}} addetto?',
    },
  },
  alone: {
    title: 'Per ora ci sei solo tu',
    message: 'Invita il tuo addetto con il suo numero. Puoi assegnargli subito dei lavori.',
  },
  invite: {
    cleaner: {
      title: 'Invita un addetto',
      instead: 'Invita invece un addetto',
    },
    manager: {
      title: 'Invita un responsabile',
      instead: 'Invita invece un responsabile',
    },
    explanation: 'Gli mandiamo un link via SMS. I lavori che gli assegni aspettano finché non si unisce.',
    phone: 'Numero di cellulare',
    name: 'Nome (facoltativo)',
    fromFirm: 'Scegli da {{name}}',
    makeDefault: 'Addetto abituale di {{name}}',
    send: 'Invia l’invito',
    question: 'Invitare il {{phone}}?',
    warning:
      'Controlla ogni cifra. Chi ha questo numero potrà unirsi al tuo team e vedere i codici di accesso dei suoi lavori.',
    confirm: 'Sì, invita',
    correct: 'Cambia il numero',
    sent: 'Invito inviato al {{phone}}',
  },
  invitation: {
    from: {
      cleaner: '{{name}} ti invita come addetto.',
      organiser: '{{name}} ti invita come responsabile.',
    },
    join: 'Unisciti',
    decline: 'Rifiuta',
    declineQuestion: 'Rifiutare l’invito di {{name}}?',
    joined: 'Ora fai parte di {{name}}',
    switchTo: {
      cleaner: 'Ora fai parte di {{name}}. Passa alle pulizie nelle Impostazioni per vedere i tuoi lavori.',
      organiser:
        'Ora fai parte di {{name}}. Passa all’organizzazione nelle Impostazioni per vedere gli immobili.',
    },
  },
  managed: {
    title: 'Immobili da gestire',
    later: 'Potrai assegnargli degli immobili dopo averne aggiunti.',
  },
  member: {
    title: 'Membro del team',
    notJoined: 'Invito in attesa',
    role: 'Ruolo',
    call: 'Chiama',
    resend: 'Invia di nuovo l’invito',
    coming: 'Prossimi lavori',
    nothingComing: 'Ancora nessuno. Assegnane uno dall’agenda.',
    restOnSchedule: 'I successivi sono in agenda.',
    months: 'Pulizie e ore',
    nothingDone: 'I lavori conclusi vengono sommati qui, mese per mese.',
  },
  organisations: {
    title: 'Le mie organizzazioni',
    switch: 'Cambia organizzazione',
    switchFrom: '{{name}}: cambia organizzazione',
    menu: 'Opzioni per {{name}}',
    rename: 'Rinomina',
    name: 'Nome dell’organizzazione',
    nameHint: 'Gli addetti lo vedono su inviti e offerte.',
    start: 'Crea la mia organizzazione',
    none: 'Non sei ancora in un team',
    howToJoin: 'Chiedi a chi ti dà lavoro di invitare il tuo numero, {{phone}}.',
  },
  refusals: {
    notInTeam: 'Questa persona non è più nel team. Scegli qualcun altro.',
    alreadyMember: 'È il numero di {{name}}, che è già nel team.',
    alreadyInvited:
      'Questo numero è già stato invitato. Puoi inviare di nuovo l’invito dall’elenco del team.',
    alreadyJoined: 'Questa persona si è già unita.',
    notJoined: 'Potrà diventare titolare dopo l’ingresso nel team.',
    ownRole: 'Solo un altro titolare può cambiare il tuo ruolo.',
    tooManyInvitations: 'Puoi inviare {{limit}} inviti al giorno. Riprova domani.',
  },
};
