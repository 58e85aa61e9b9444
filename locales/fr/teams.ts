export default {
  you: '{{name}} (vous)',
  invited: 'Invité',
  people_one: '{{count}} personne',
  people_other: '{{count}} personnes',
  roles: {
    owner: 'Propriétaire',
    manager: 'Gestionnaire',
    cleaner: 'Agent d’entretien',
  },
  sections: {
    owner: 'Propriétaires',
    manager: 'Gestionnaires',
    cleaner: 'Agents d’entretien',
  },
  rights: {
    owner:
      'Un propriétaire voit et modifie tout, y compris les codes d’accès et la facturation, et peut retirer d’autres propriétaires.',
    manager:
      'Un gestionnaire s’occupe des ménages, des agents et des fournitures des logements choisis. Il ne voit ni la facturation ni les liens de calendrier, et un code d’accès seulement pour ses propres missions.',
    cleaner: 'Un agent ne voit que ses missions, et le code d’accès le jour même.',
  },
  make: {
    owner: {
      action: 'Nommer propriétaire',
      question: 'Nommer {{name}} propriétaire ?',
    },
    manager: {
      action: 'Nommer gestionnaire',
    },
    cleaner: {
      action: 'Passer agent d’entretien',
      question: 'Passer {{name}} agent d’entretien ?',
    },
  },
  alone: {
    title: 'Il n’y a que vous pour l’instant',
    message: 'Invitez votre agent avec son numéro. Vous pouvez lui confier des missions tout de suite.',
  },
  invite: {
    cleaner: {
      title: 'Inviter un agent',
      instead: 'Inviter plutôt un agent',
    },
    manager: {
      title: 'Inviter un gestionnaire',
      instead: 'Inviter plutôt un gestionnaire',
    },
    explanation: 'Nous lui envoyons un lien par SMS. Ses missions l’attendront jusqu’à son arrivée.',
    phone: 'Numéro de portable',
    name: 'Nom (facultatif)',
    fromFirm: 'Choisir chez {{name}}',
    makeDefault: 'Agent habituel de {{name}}',
    send: 'Envoyer l’invitation',
    question: 'Inviter le {{phone}} ?',
    warning:
      'Vérifiez chaque chiffre. La personne qui a ce numéro pourra rejoindre votre équipe et voir les codes d’accès de ses missions.',
    confirm: 'Oui, inviter',
    correct: 'Modifier le numéro',
    sent: 'Invitation envoyée au {{phone}}',
  },
  invitation: {
    from: {
      cleaner: '{{name}} vous invite en tant qu’agent d’entretien.',
      organiser: '{{name}} vous invite en tant que gestionnaire.',
    },
    join: 'Rejoindre',
    decline: 'Refuser',
    declineQuestion: 'Refuser l’invitation de {{name}} ?',
    joined: 'Vous avez rejoint {{name}}',
    switchTo: {
      cleaner: 'Vous avez rejoint {{name}}. Passez aux ménages dans les réglages pour voir vos missions.',
      organiser:
        'Vous avez rejoint {{name}}. Passez à l’organisation dans les réglages pour voir ses logements.',
    },
  },
  managed: {
    title: 'Logements à gérer',
    later: 'Vous pourrez lui confier des logements après en avoir ajouté.',
  },
  member: {
    title: 'Membre de l’équipe',
    notJoined: 'Invitation en attente',
    role: 'Rôle',
    call: 'Appeler',
    resend: 'Renvoyer l’invitation',
    coming: 'Missions à venir',
    nothingComing: 'Aucune pour l’instant. Confiez-lui-en une depuis le planning.',
    restOnSchedule: 'Les suivantes sont dans le planning.',
    months: 'Ménages et heures',
    nothingDone: 'Les missions terminées sont totalisées ici, mois par mois.',
  },
  organisations: {
    title: 'Mes organisations',
    switch: 'Changer d’organisation',
    switchFrom: '{{name}} : changer d’organisation',
    menu: 'Options pour {{name}}',
    rename: 'Renommer',
    name: 'Nom de l’organisation',
    nameHint: 'Les agents le voient sur les invitations et les offres.',
    start: 'Créer ma propre organisation',
    none: 'Vous n’êtes encore dans aucune équipe',
    howToJoin: 'Demandez à vos clients d’inviter votre numéro, le {{phone}}.',
  },
  refusals: {
    notInTeam: 'Cette personne ne fait plus partie de l’équipe. Choisissez quelqu’un d’autre.',
    alreadyMember: 'C’est le numéro de {{name}}, qui fait déjà partie de l’équipe.',
    alreadyInvited:
      'Ce numéro a déjà été invité. Vous pouvez renvoyer l’invitation depuis la liste de l’équipe.',
    alreadyJoined: 'Cette personne a déjà rejoint l’équipe.',
    notJoined: 'Cette personne pourra devenir propriétaire après avoir rejoint l’équipe.',
    ownRole: 'Seul un autre propriétaire peut modifier votre rôle.',
    tooManyInvitations: 'Vous pouvez envoyer {{limit}} invitations par jour. Réessayez demain.',
  },
};
