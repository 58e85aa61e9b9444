export default {
  subtitle: {
    organiser: 'Vous et vos agents',
    cleaner: 'Vous et vos organisateurs',
  },
  empty: {
    title: 'Aucune conversation pour l’instant',
    organiser: 'Écrivez à un membre de votre équipe. Les réponses à vos demandes arrivent aussi ici.',
    cleaner: 'Écrivez à ceux pour qui vous travaillez, ou répondez à une demande près de chez vous.',
  },
  start: 'Nouvelle conversation',
  message: 'Message',
  send: 'Envoyer',
  sending: 'Envoi…',
  notSent: 'Non envoyé',
  noMessages: 'Aucun message. Dites bonjour.',
  request: 'Demande : {{place}}',
  with: 'Avec {{name}}',
  leave: {
    action: 'Quitter la conversation',
    title: 'Quitter cette conversation ?',
    team: 'Personne ne pourra vous écrire ici tant que vous ne l’aurez pas rouverte. Vos missions ne changent pas.',
    request:
      'Personne ne pourra plus vous écrire ici. Si vous attendez une réponse, votre candidature est retirée.',
  },
  refusals: {
    left: 'L’agent a quitté cette conversation.',
    closed: 'Cette conversation est fermée.',
    notJoined: 'Vous pourrez lui écrire une fois l’invitation acceptée.',
    tooMany: 'Vous pouvez envoyer {{limit}} messages par minute. Réessayez dans un instant.',
  },
};
