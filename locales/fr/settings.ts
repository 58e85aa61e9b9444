export default {
  subtitle: 'Votre compte et vos préférences',
  changeName: 'Modifier votre nom',
  language: 'Langue',
  notificationsHint: 'SMS, e-mail et heures calmes',
  profileHint: 'Ce que voient les organisateurs proches',
  switchTo: {
    organiser: {
      title: 'Passer à l’organisation',
      hint: 'Gérez des logements et une équipe',
    },
    cleaner: {
      title: 'Passer aux ménages',
      hint: 'Voyez et faites vos propres missions',
    },
  },
  signOut: {
    action: 'Se déconnecter',
    question: 'Se déconnecter ?',
    consequence: 'Il vous faudra un nouveau code pour vous reconnecter.',
  },
  credits: 'Noms de lieux issus de GeoNames, sous licence CC BY 4.0',
};
