export default {
  remove: {
    action: 'Rimuovi dal team',
    question: 'Rimuovere {{name}}?',
    message:
      'Il suo accesso termina subito e i lavori non iniziati resteranno senza addetto. I titolari sapranno quali codici di accesso ha visto.',
    done: '{{name}} non è più nel team',
  },
  withdraw: {
    action: 'Ritira l’invito',
    question: 'Ritirare l’invito a {{name}}?',
    message: 'I lavori in attesa resteranno senza addetto.',
    done: 'Invito a {{name}} ritirato',
  },
  leave: {
    action: 'Esci',
    question: 'Uscire da {{name}}?',
    message:
      'I lavori che non hai iniziato tornano all’organizzatore. Per rientrare ti servirà un nuovo invito.',
    done: 'Hai lasciato {{name}}',
  },
  close: {
    action: 'Chiudi l’organizzazione',
    hint: 'Per uscire senza chiuderla, rendi prima titolare un altro membro.',
    question: 'Chiudere {{name}} per sempre?',
    message:
      'Tutti gli immobili, le pulizie, i rapporti e le foto vengono eliminati e il team viene avvisato. Non si può annullare.',
    done: 'L’organizzazione {{name}} è chiusa',
  },
  handover: {
    question: 'Che ne sarà dell’organizzazione «{{name}}»?',
    why: 'Sei l’unico titolare di questa organizzazione.',
    to: 'Affidala a {{name}}',
  },
  account: {
    profile: {
      title: 'Il tuo profilo viene eliminato',
      detail: 'Nome, numero, e-mail e foto vengono cancellati ed esci da tutti i team.',
    },
    jobs: {
      title: 'I tuoi prossimi lavori vengono restituiti',
      detail: 'Gli organizzatori vengono avvisati che serve un addetto.',
    },
    reports: {
      title: 'I rapporti restano all’organizzazione',
      detail: 'Vi comparirai come ex membro.',
    },
    action: 'Elimina il mio account',
    question: 'Eliminare il tuo account?',
    final: 'Non si può annullare. Il lavoro non ancora inviato da questo telefono andrà perso.',
    closesToo:
      'Così elimini anche gli immobili di {{names}}, con tutti i rapporti e le foto. Non si può annullare.',
    confirm: 'Elimina per sempre',
    done: 'Il tuo account è stato eliminato',
  },
  refusals: {
    notYoursToRemove: 'Solo un titolare può rimuovere questa persona. Per uscire tu, vai nelle Impostazioni.',
    lastOwner: 'Sei l’unico titolare. Rendi prima titolare un altro membro, oppure chiudi l’organizzazione.',
    otherOwners: 'Questa organizzazione ha altri titolari: puoi uscirne, ma non chiuderla.',
    undecided: 'Prima scegli a chi affidare {{name}}, oppure chiudi l’organizzazione.',
  },
};
