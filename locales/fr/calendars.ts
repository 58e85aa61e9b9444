export default {
  add: 'Ajouter un calendrier',
  empty: {
    title: 'Pas encore de calendrier',
    message:
      'Ajoutez le calendrier Airbnb, Booking.com ou Vrbo de ce logement, et chaque départ devient un ménage.',
    forManagers:
      'Dès qu’un propriétaire ajoute les calendriers de ce logement, chaque départ devient un ménage.',
  },
  counts: {
    stays_one: '{{count}}\u00A0séjour',
    stays_other: '{{count}}\u00A0séjours',
    blocks_one: '{{count}}\u00A0blocage',
    blocks_other: '{{count}}\u00A0blocages',
    created_one: '{{count}}\u00A0ménage créé',
    created_other: '{{count}}\u00A0ménages créés',
    cancelled_one: '{{count}}\u00A0ménage annulé',
    cancelled_other: '{{count}}\u00A0ménages annulés',
  },
  month: {
    blocked: 'Bloqué',
    cleaning: 'Ménage',
    cleaningAt: 'Ménage à {{time}}',
  },
  source: {
    synced: 'Synchronisé {{ago}}',
    lastSynced: 'Dernière synchro : {{when}}',
    notSynced: 'Pas encore synchronisé',
    syncNow: 'Synchroniser {{name}} maintenant',
    actions: 'Plus d’actions pour {{name}}',
    replace: 'Remplacer le lien',
    replaceHint: 'Les ménages sont conservés pour chaque séjour présent aussi dans le nouveau lien.',
    connection: 'Ouvrir la connexion',
    remove: 'Retirer le calendrier',
    removeTitle: 'Retirer {{name}} ?',
    removeCancelsNone:
      'Aucun ménage ne sera annulé. Les nouvelles réservations de ce calendrier n’auront plus de ménage.',
    removeCancels_one: 'Cela annule {{count}} ménage à venir, et son agent est prévenu.',
    removeCancels_other: 'Cela annule {{count}} ménages à venir, et leurs agents sont prévenus.',
    removed: 'Calendrier {{name}} retiré',
    unreadable_one: '{{count}} entrée a des dates illisibles. Corrigez-la dans {{name}}.',
    unreadable_other: '{{count}} entrées ont des dates illisibles. Corrigez-les dans {{name}}.',
  },
  errors: {
    gone: '{{name}} ne reconnaît plus ce lien. Vos ménages sont conservés.',
    denied:
      '{{name}} refuse ce lien. Copiez-en un nouveau dans les réglages du calendrier. Vos ménages sont conservés.',
    busy: '{{name}} nous demande de patienter : nous réessaierons dès que possible. Vos ménages sont conservés.',
    down: '{{name}} rencontre un problème et nous continuons d’essayer. Vos ménages sont conservés.',
    unreachable: '{{name}} est injoignable et nous continuons d’essayer. Vos ménages sont conservés.',
    timedOut:
      '{{name}} a mis plus de {{seconds}} secondes à répondre et nous continuons d’essayer. Vos ménages sont conservés.',
    privateAddress:
      'Ce lien mène désormais à un réseau privé. Remplacez-le par un lien public. Vos ménages sont conservés.',
    tooManyRedirects:
      'Ce lien redirige plus de {{redirects}} fois. Copiez-en un nouveau. Vos ménages sont conservés.',
    tooLarge:
      'Ce calendrier dépasse désormais {{megabytes}} Mo. Utilisez un lien propre à ce logement. Vos ménages sont conservés.',
    tooManyEvents:
      'Ce calendrier compte plus de {{events, number}} événements. Utilisez un lien propre à ce logement. Vos ménages sont conservés.',
    notCalendar:
      '{{name}} a envoyé autre chose qu’un calendrier. Si cela continue, copiez un nouveau lien. Vos ménages sont conservés.',
    damaged:
      'Le calendrier {{name}} n’a pas pu être lu et nous allons réessayer. Vos ménages sont conservés.',
    suddenlyEmpty:
      '{{name}} n’affiche soudain plus aucune réservation, ce qui vient souvent d’une panne de son côté. Vos ménages sont conservés.',
    keyRefused: '{{name}} n’accepte plus votre clé. Saisissez-en une nouvelle. Vos ménages sont conservés.',
    listingGone:
      'Cette annonce n’existe plus dans {{name}}. Associez-en une autre ou retirez ce calendrier. Vos ménages sont conservés.',
  },
  entry: {
    kinds: {
      stay: 'Séjour {{name}}',
      block: 'Bloqué sur {{name}}',
      tentative: 'Demande sur {{name}}',
      echo: 'Fermé sur {{name}}',
    },
    hints: {
      stay: 'À désactiver si aucun voyageur ne séjourne.',
      block: 'À activer si vous ou des proches y séjournez.',
      tentative: 'Le ménage sera créé dès la confirmation.',
      echo: 'Ces nuits reprennent un séjour d’un autre calendrier.',
    },
    from: 'Du',
    until: 'Au',
    code: 'Réservation {{code}}',
    needsCleaning: 'Ménage nécessaire',
    estimated: 'Estimation',
    pet: 'Avec un animal',
    baby: 'Avec un bébé',
    openCleaning: 'Ouvrir le ménage',
  },
  questions: {
    sameGuests: {
      title: 'Mêmes voyageurs, ou des nouveaux ?',
      message:
        'Un séjour sur {{name}} s’est allongé, et les voyageurs changent peut-être le {{day}}. Un ménage est prévu ce jour-là en attendant votre réponse.',
      yes: 'Des nouveaux',
      no: 'Les mêmes',
    },
    hiddenCheckout: {
      title: 'Des voyageurs partent-ils le {{day}} ?',
      message:
        '{{name}} indique les nuits précédentes comme fermées, sans dire s’il y a des voyageurs. Aucun ménage n’est prévu ce jour-là.',
      yes: 'Ajouter un ménage',
      no: 'Aucun départ',
    },
    leftEarly: {
      title: 'Faut-il un ménage maintenant ?',
      message: 'Un séjour sur {{name}} a été annulé le {{day}}, après l’arrivée prévue des voyageurs.',
      yes: 'Ajouter un ménage',
      no: 'Pas besoin',
    },
    emptyCalendar: {
      title: 'Tous ces séjours ont-ils été annulés ?',
      message:
        '{{name}} n’affiche aucune réservation depuis le {{day}}. Vérifiez d’abord sur le site : les ménages sont conservés en attendant votre réponse.',
      yes: 'Les conserver',
      no: 'Les annuler',
    },
    cancelAll: 'Annuler tous les ménages à venir de {{name}} ?',
    settled: 'Merci, c’est réglé',
  },
  link: {
    where: 'Où est publiée l’annonce ?',
    other: 'Autre',
    label: 'Lien du calendrier',
    hint: 'Il est stocké chiffré et votre équipe ne le voit jamais.',
    submit: 'Ajouter le calendrier',
    software: 'Connecter un logiciel de gestion',
    softwareHint: 'Hostaway, Beds24 ou Smoobu',
    connected: '{{name}} est connecté',
    fromNowOn: 'Nous le consultons toutes les 30 minutes, et les ménages suivent ses réservations.',
    another: 'Ajouter un autre calendrier',
    steps: {
      airbnb: {
        first: 'Dans Airbnb, ouvrez Calendrier et choisissez l’annonce.',
        second: 'Allez dans Disponibilités, Associer des calendriers, puis Me connecter à un autre site web.',
        third: 'Copiez le lien du calendrier Airbnb et collez-le ci-dessous.',
      },
      booking: {
        first: 'Dans l’extranet Booking.com, ouvrez Tarifs et disponibilités.',
        second:
          'Choisissez Synchroniser les calendriers, ajoutez une connexion, puis passez à l’exportation.',
        third: 'Copiez le lien et collez-le ci-dessous.',
      },
      vrbo: {
        first: 'Dans Vrbo (Abritel), choisissez le logement et ouvrez Calendrier.',
        second: 'Choisissez Importer et exporter, puis Exporter le calendrier.',
        third: 'Copiez le lien et collez-le ci-dessous.',
      },
      other: {
        first: 'Ouvrez les réglages du calendrier de votre site ou logiciel de réservation.',
        second: 'Cherchez Exporter, Synchroniser ou iCal.',
        third: 'Copiez le lien, qui finit souvent par .ics, et collez-le ci-dessous.',
      },
    },
  },
  refusals: {
    notALink: 'Collez le lien en entier. Il commence par https:// ou webcal://.',
    listingPage:
      'C’est une page de votre annonce, pas son calendrier. Copiez le lien d’export dans les réglages du calendrier.',
    alreadyAdded: 'Ce calendrier a déjà été ajouté à {{property}}.',
    tooManyCalendars: 'Un logement peut avoir jusqu’à {{limit}} calendriers. Retirez-en un d’abord.',
    hasNoLink: 'Ce calendrier vient d’un logiciel de gestion et n’a pas de lien à remplacer.',
    alreadySettled: 'Cette question est déjà réglée.',
    syncedTooOften: 'Vous pouvez synchroniser jusqu’à {{limit}} fois par minute. Réessayez dans un instant.',
    gone: 'Ce lien ne mène à rien. Vérifiez que vous l’avez copié en entier.',
    denied: 'Le site refuse ce lien. Copiez un nouveau lien d’export dans les réglages du calendrier.',
    busy: 'Le site reçoit trop de demandes. Réessayez dans quelques minutes.',
    down: 'Le site rencontre un problème. Réessayez dans quelques minutes.',
    unreachable: 'Ce lien est injoignable. Vérifiez qu’il ne contient pas de faute, puis réessayez.',
    timedOut: 'Le site a mis plus de {{seconds}} secondes à répondre. Réessayez dans quelques minutes.',
    privateAddress: 'Ce lien mène à un réseau privé. Utilisez-en un accessible partout sur Internet.',
    tooManyRedirects:
      'Ce lien redirige plus de {{redirects}} fois. Copiez le lien d’export dans les réglages du calendrier.',
    tooLarge: 'Ce calendrier dépasse la limite de {{megabytes}} Mo. Utilisez un lien propre à ce logement.',
    tooManyEvents:
      'Ce calendrier dépasse la limite de {{events, number}} événements. Utilisez un lien propre à ce logement.',
    notCalendar:
      'Ce lien mène à une page web, pas à un calendrier. Copiez le lien d’export dans les réglages du calendrier.',
    damaged: 'Ce calendrier est incomplet ou illisible. Réessayez, ou copiez un nouveau lien.',
  },
};
