export default {
  invitation:
    '{{person}} enviou-lhe um convite para {{organisation}} no Stayswept. Entre com este número: {{link}}',
  invitationToTeam:
    '{{organisation}} enviou-lhe um convite para a equipa no Stayswept. Entre com este número: {{link}}',
  sms: { answer: 'Responder: {{link}}' },
  moreNotices_one: 'Há mais {{count}} aviso na aplicação.',
  moreNotices_other: 'Há mais {{count}} avisos na aplicação.',
  mail: {
    subjectWithMore: '{{title}} (+{{more}})',
    answer: 'Ver e responder',
    open: 'Abrir no Stayswept',
    localTimes: 'As horas são as da propriedade.',
    settings: 'Escolher o que lhe é enviado',
  },
  link: {
    answeredTitle: 'Obrigado, está tudo respondido',
    answeredMessage:
      'O organizador já tem a sua resposta. A agenda, as listas de tarefas e os códigos de acesso estão na aplicação.',
    endedTitle: 'Já não há nada para responder aqui',
    endedMessage:
      'As ofertas deste link foram respondidas, alteradas ou retiradas. Procure uma mensagem mais recente ou veja os seus serviços na aplicação.',
    openApp: 'Abrir o Stayswept',
  },
  refusals: {
    linkEnded:
      'Este link já não permite responder a essa oferta. Procure uma mensagem mais recente ou abra a aplicação.',
  },
};
