export default {
  remove: {
    action: 'Retirer de l’équipe',
    question: 'Retirer {{name}} ?',
    message:
      'Son accès prend fin aussitôt et ses missions non commencées seront sans agent. Les propriétaires sauront quels codes d’accès cette personne a vus.',
    done: '{{name}} ne fait plus partie de l’équipe',
  },
  withdraw: {
    action: 'Retirer l’invitation',
    question: 'Retirer l’invitation de {{name}} ?',
    message: 'Les missions qui l’attendaient seront sans agent.',
    done: 'L’invitation de {{name}} est retirée',
  },
  leave: {
    action: 'Quitter',
    question: 'Quitter {{name}} ?',
    message:
      'Vos missions non commencées reviennent à l’organisateur. Pour revenir, il vous faudra une nouvelle invitation.',
    done: 'Vous avez quitté {{name}}',
  },
  close: {
    action: 'Fermer l’organisation',
    hint: 'Pour la quitter sans la fermer, nommez d’abord un autre propriétaire.',
    question: 'Fermer {{name}} définitivement ?',
    message:
      'Tous ses logements, ménages, rapports et photos sont supprimés, et l’équipe est prévenue. C’est irréversible.',
    done: 'L’organisation {{name}} est fermée',
  },
  handover: {
    question: 'Que devient l’organisation « {{name}} » ?',
    why: 'Vous êtes l’unique propriétaire de cette organisation.',
    to: 'La confier à {{name}}',
  },
  account: {
    profile: {
      title: 'Votre profil est supprimé',
      detail: 'Vos nom, numéro, adresse e-mail et photo sont effacés, et vous quittez toutes les équipes.',
    },
    jobs: {
      title: 'Vos missions à venir sont rendues',
      detail: 'Leurs organisateurs sont prévenus qu’il leur faut un agent.',
    },
    reports: {
      title: 'Les rapports restent à leur organisation',
      detail: 'Vous y figurez comme ancien membre.',
    },
    action: 'Supprimer mon compte',
    question: 'Supprimer votre compte ?',
    final: 'C’est irréversible. Le travail que ce téléphone n’a pas encore envoyé sera perdu.',
    closesToo:
      'Cela supprime aussi les logements appartenant à {{names}}, avec tous les rapports et photos. C’est irréversible.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte est supprimé',
  },
  refusals: {
    notYoursToRemove:
      'Seul un propriétaire peut retirer cette personne. Pour partir vous-même, allez dans les réglages.',
    lastOwner: 'Vous êtes l’unique propriétaire. Nommez-en d’abord un autre, ou fermez l’organisation.',
    otherOwners: 'Cette organisation a d’autres propriétaires : vous pouvez la quitter, mais pas la fermer.',
    undecided: 'Choisissez d’abord qui reprend {{name}}, ou fermez l’organisation.',
  },
};
