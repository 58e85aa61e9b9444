export default {
  invitation:
    '{{person}} vous invite à rejoindre {{organisation}} sur Stayswept. Connectez-vous avec ce numéro : {{link}}',
  invitationToTeam:
    '{{organisation}} vous invite dans son équipe sur Stayswept. Connectez-vous avec ce numéro : {{link}}',
  sms: { answer: 'Répondre : {{link}}' },
  moreNotices_one: '{{count}} autre notification est dans l’appli.',
  moreNotices_other: '{{count}} autres notifications sont dans l’appli.',
  mail: {
    subjectWithMore: '{{title}} (+{{more}})',
    answer: 'Voir et répondre',
    open: 'Ouvrir dans Stayswept',
    localTimes: 'Les heures sont celles du logement.',
    settings: 'Choisir ce qui vous est envoyé',
  },
  link: {
    answeredTitle: 'Merci, vous avez répondu à tout',
    answeredMessage:
      'L’organisateur a votre réponse. Votre planning, vos check-lists et les codes d’accès sont dans l’appli.',
    endedTitle: 'Plus aucune offre en attente ici',
    endedMessage:
      'Les offres de ce lien ont reçu une réponse, ont changé ou ont été retirées. Cherchez un message plus récent, ou consultez vos missions dans l’appli.',
    openApp: 'Ouvrir Stayswept',
  },
  refusals: {
    linkEnded:
      'Ce lien ne permet plus de répondre à cette offre. Cherchez un message plus récent, ou ouvrez l’appli.',
  },
};
