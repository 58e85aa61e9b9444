export default {
  title: 'Photos et vidéos',
  photo: 'Photo',
  video: 'Vidéo',
  retake: 'Reprendre',
  previous: 'Précédent',
  add: {
    photo: 'Photo',
    video: 'Vidéo',
  },
  open: {
    photo: 'Ouvrir la photo',
    video: 'Ouvrir la vidéo',
  },
  failed: 'Échec de l’envoi',
  awaiting: 'En attente d’horodatage',
  sending: 'Envoi… {{percent}} %',
  serverTime: 'Horodaté : {{time}}',
  cannotShow: 'Cette photo ne peut pas s’afficher pour le moment. Vérifiez votre connexion.',
  notSaved: 'Rien n’a été enregistré. Vérifiez qu’il reste de la place sur le téléphone et réessayez.',
  recovered: 'Votre dernière prise de vue a été ajoutée à la mission.',
  denied: {
    title: 'Stayswept n’a pas accès à l’appareil photo',
    message:
      'Les photos d’un rapport doivent venir de l’appareil photo. Autorisez-le dans les réglages du téléphone.',
    action: 'Ouvrir les réglages',
  },
  refusals: {
    notMedia: 'Ce fichier n’est ni une photo ni une vidéo lisible. Reprenez-le avec l’appareil photo.',
    notPhoto: 'Ce fichier n’est pas une photo lisible. Utilisez une image JPEG, PNG ou WebP.',
    damaged: 'Cette photo est endommagée et ne s’ouvre pas. Reprenez-la.',
    incomplete: 'Le fichier n’est pas arrivé en entier. Réessayez.',
    gone: 'Ce fichier n’est plus sur le téléphone. Reprenez-le.',
    photoTooLarge:
      'Cette photo dépasse la limite de {{megabytes}} Mo. Reprenez-la dans une résolution plus faible.',
    videoTooLarge: 'Cette vidéo dépasse la limite de {{megabytes}} Mo. Filmez-en une plus courte.',
    tooLargeForServer: 'Ce serveur n’accepte pas de fichiers aussi volumineux.',
  },
};
