export default {
  invitation:
    '{{person}} te invita a unirte a {{organisation}} en Stayswept. Entra con este número: {{link}}',
  invitationToTeam: '{{organisation}} te invita a su equipo en Stayswept. Entra con este número: {{link}}',
  sms: { answer: 'Responder: {{link}}' },
  moreNotices_one: 'Hay {{count}} aviso más en la app.',
  moreNotices_other: 'Hay {{count}} avisos más en la app.',
  mail: {
    subjectWithMore: '{{title}} (+{{more}})',
    answer: 'Ver y responder',
    open: 'Abrir en Stayswept',
    localTimes: 'Las horas son las de la propiedad.',
    settings: 'Elige qué te enviamos',
  },
  link: {
    answeredTitle: 'Gracias, ya está todo',
    answeredMessage:
      'El organizador ya tiene tu respuesta. Tu agenda, las listas de tareas y los códigos de acceso están en la app.',
    endedTitle: 'Aquí no queda nada por responder',
    endedMessage:
      'Las ofertas de este enlace ya se respondieron, cambiaron o se retiraron. Busca un mensaje más reciente o consulta tus trabajos en la app.',
    openApp: 'Abrir Stayswept',
  },
  refusals: {
    linkEnded:
      'Este enlace ya no sirve para responder a esa oferta. Busca un mensaje más reciente o abre la app.',
  },
};
