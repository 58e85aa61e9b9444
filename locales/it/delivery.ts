export default {
  invitation:
    '{{person}} ti invita a entrare in {{organisation}} su Stayswept. Accedi con questo numero: {{link}}',
  invitationToTeam:
    '{{organisation}} ti invita nel suo team su Stayswept. Accedi con questo numero: {{link}}',
  sms: { answer: 'Rispondi: {{link}}' },
  moreNotices_one: 'C’è ancora {{count}} avviso nell’app.',
  moreNotices_other: 'Ci sono altri {{count}} avvisi nell’app.',
  mail: {
    subjectWithMore: '{{title}} (+{{more}})',
    answer: 'Vedi e rispondi',
    open: 'Apri in Stayswept',
    localTimes: 'Gli orari sono quelli dell’immobile.',
    settings: 'Scegli che cosa ricevere',
  },
  link: {
    answeredTitle: 'Grazie, è tutto',
    answeredMessage:
      'L’organizzatore ha la tua risposta. Agenda, checklist e codici di accesso sono nell’app.',
    endedTitle: 'Qui non c’è più nulla a cui rispondere',
    endedMessage:
      'Le offerte di questo link hanno già una risposta, sono cambiate o sono state ritirate. Cerca un messaggio più recente o guarda i tuoi lavori nell’app.',
    openApp: 'Apri Stayswept',
  },
  refusals: {
    linkEnded:
      'Questo link non permette più di rispondere a quell’offerta. Cerca un messaggio più recente o apri l’app.',
  },
};
