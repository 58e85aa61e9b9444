export default {
  refusals: {
    invalid: 'Un champ du formulaire est vide ou incorrect. Vérifiez-le et réessayez.',
    unreadable: 'La demande est illisible. Mettez l’appli à jour et réessayez.',
    tooLarge: 'C’est trop volumineux pour un seul envoi. La limite est de {{megabytes}} Mo.',
    signedOut: 'Votre session est terminée. Reconnectez-vous.',
    forbidden: 'Vous n’avez pas accès à cet élément.',
    notFound: 'Cet élément n’existe plus.',
    failed: 'Un problème est survenu de notre côté. Veuillez réessayer.',
  },
};
