export default {
  count_one: '{{count}} logement',
  count_other: '{{count}} logements',
  menu: 'Options du logement',
  list: {
    search: 'Nom, client ou adresse',
    none: {
      title: 'Pas encore de logement',
      forOwner: 'Répondez à cinq questions et obtenez une check-list prête à l’emploi.',
      forManager: 'Demandez au propriétaire de vous confier les logements à gérer.',
    },
    import: 'Importer d’un logiciel de gestion',
    nextCleaning: 'Prochain ménage',
    nothingPlanned: 'Aucun ménage prévu',
    noCleaner: 'Pas encore d’agent',
    calendars: {
      none: 'Aucun calendrier',
      working: 'Calendrier à jour',
      failing: 'Erreur de calendrier',
    },
  },
  kinds: {
    rental: {
      name: 'Location',
      hint: 'Un ménage après chaque départ de voyageurs.',
      example: 'ex. Loft du Port',
      guests: 'Combien de voyageurs peut-il accueillir ?',
    },
    home: {
      name: 'Domicile',
      hint: 'Un domicile privé, entretenu à jours fixes.',
      example: 'ex. Maison des Martin',
      guests: 'Combien de personnes y vivent ?',
    },
    office: {
      name: 'Bureau',
      hint: 'Un lieu de travail, entretenu à jours fixes.',
      example: 'ex. Cabinet dentaire',
      guests: 'Combien de personnes y travaillent ?',
    },
  },
  fields: {
    name: 'Nom du logement',
    clientName: 'Client (facultatif)',
    kind: 'Type de lieu',
    bedrooms: 'Chambres',
    bathrooms: 'Salles de bains',
    workRooms: 'Bureaux',
    toilets: 'Sanitaires',
    maxGuests: 'Voyageurs max.',
    people: 'Personnes',
    petsAllowed: 'Animaux acceptés',
    checkoutTime: 'Départ',
    checkInTime: 'Arrivée',
    timeZone: 'Fuseau horaire',
    timeThere: 'Il y est actuellement {{time}}.',
    duration: 'Durée d’un ménage',
    notes: 'Notes pour les agents',
    notesHint:
      'Stationnement, poubelles, rangement du linge. N’indiquez pas le code d’accès : ces notes figurent sur chaque offre.',
  },
  wizard: {
    questions: {
      name: 'Comment appelez-vous ce lieu ?',
      address: 'Où se trouve-t-il ?',
      rooms: 'Combien de pièces ?',
      pets: 'Les animaux sont-ils acceptés ?',
    },
    hints: {
      name: 'Ce nom figure sur le planning et sur chaque mission.',
      address: 'Commencez par la ville.',
      rooms: 'Chacune aura sa section dans la check-list.',
      guests: 'Ce nombre sert à calculer les fournitures.',
    },
    estimate: 'Un ménage devrait durer environ {{duration}}. Vous pourrez modifier cette durée.',
    noPets: 'Pas d’animaux',
    petTasks: 'Ajoute des tâches qui n’apparaissent qu’après le passage d’un animal.',
    finish: 'Créer la check-list',
  },
  address: {
    title: 'Adresse et position',
    town: 'Ville',
    street: 'Numéro et rue',
    near: 'Près de {{city}} · {{area}}',
    noSuchTown:
      'Nous ne connaissons pas cette ville. Vérifiez l’orthographe ou essayez la commune la plus proche.',
  },
  position: {
    exact: {
      title: 'Position exacte définie',
      message: 'Les rapports indiqueront si l’agent a pointé sur place.',
    },
    approximate: {
      title: 'Ajoutez la position exacte',
      message:
        'Elle permet aux rapports de prouver que l’agent était sur place. Vous pouvez aussi l’ajouter plus tard.',
    },
    useMine: 'Utiliser ma position',
    paste: 'Coller des coordonnées',
    pasteLabel: 'Coordonnées ou lien de carte',
    pasteHint:
      'Dans votre appli de cartes, appuyez longuement sur le bâtiment, puis copiez les deux nombres affichés.',
    use: 'Utiliser cette position',
    farAway: 'C’est à {{distance}} de {{town}}',
    farAwayMessage:
      'Les agents sont guidés vers cette position et leur pointage y est comparé. Ne l’utilisez que si le logement s’y trouve vraiment.',
    denied: 'Autorisez Stayswept à utiliser votre position dans les réglages, ou collez des coordonnées.',
    unavailable: 'Votre position est introuvable. Réessayez près d’une fenêtre, ou collez des coordonnées.',
  },
  edit: {
    title: 'Modifier les détails',
    times: 'Horaires',
    forCleaners: 'Pour l’agent',
    checklistStays:
      'La check-list ne change pas. Ajoutez ou supprimez des pièces et des tâches dans son onglet.',
    cleaningsMove: 'Si un ménage à venir est déplacé, son agent devra confirmer à nouveau.',
  },
  duplicate: {
    action: 'Dupliquer',
    title: 'Dupliquer {{name}}',
    message:
      'La copie reprend les détails, la check-list, les fournitures et les agents, mais ni les calendriers ni le code d’accès.',
    name: 'Nom de la copie',
    done: 'Copie créée. Vérifiez son adresse.',
  },
  archive: {
    action: 'Archiver',
    question: 'Archiver {{name}} ?',
    message:
      'Ses prochains ménages seront annulés et ses calendriers ne seront plus lus. Les rapports sont conservés et vous pouvez le restaurer à tout moment.',
    strip: 'Archivé : aucun ménage n’est prévu',
    restore: 'Restaurer',
    restored: '{{name}} est de nouveau en service',
    title: 'Logements archivés',
    link_one: '{{count}} logement archivé',
    link_other: '{{count}} logements archivés',
    empty: 'Rien n’est archivé',
  },
  team: {
    default: 'Agent habituel',
    defaultHint: 'Chaque nouveau ménage lui est proposé en premier.',
    change: 'Changer',
    changeHint:
      'Cette personne recevra les nouveaux ménages et ceux sans agent. Les missions déjà attribuées ne changent pas.',
    choose: 'Choisir dans votre équipe',
    myself: 'Je fais le ménage moi-même',
    noDefault: 'Aucun agent habituel',
    backups: 'Remplaçants',
    backupsHint: 'Sollicités dans cet ordre si une mission est refusée ou reste sans réponse.',
    backupPlace: 'Remplaçant {{place}}',
    addBackup: 'Ajouter un remplaçant',
    askEarlier: 'Solliciter {{name}} plus tôt',
    removeBackup: 'Retirer {{name}} des remplaçants',
    backupRemoved: '{{name}} ne fait plus partie des remplaçants',
    managersHint: 'Cochez les gestionnaires de ce logement.',
    more: 'Trouver du renfort',
    inviteHint: 'Une personne dont vous avez le numéro',
    recruitHint: 'Des agents qui travaillent autour de {{town}}',
  },
  clients: {
    title: 'Mes propres clients',
    add: 'Ajouter un client',
    none: 'Tout votre travail dans un seul planning',
    message:
      'Ajoutez un client qui n’utilise pas Stayswept, avec des jours fixes ou son calendrier de réservations.',
  },
  refusals: {
    noTown: 'Saisissez la ville et choisissez-la parmi les suggestions.',
    badTimeZone: 'Choisissez un fuseau horaire dans la liste.',
    badCoordinates: 'Saisissez la latitude puis la longitude, par exemple 38.7077, -9.1435.',
    linkWithoutPosition:
      'Ce lien ne contient pas de coordonnées. Ouvrez-le, appuyez longuement sur le bâtiment et copiez les deux nombres.',
  },
};
