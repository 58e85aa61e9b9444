export default {
  title: 'Code d’accès',
  rule: 'Seuls les propriétaires le voient, ainsi que l’agent le jour de sa mission. Chaque consultation est enregistrée.',
  hidden: 'Le code est masqué',
  show: 'Afficher',
  hide: 'Masquer',
  change: 'Modifier',
  add: 'Ajouter le code d’accès',
  none: 'Pas encore de code d’accès',
  form: {
    title: 'Nouveau code d’accès',
    hint: 'Pour plusieurs portes, écrivez par exemple « Portail 1234, boîte à clés 5678 ».',
    saved: 'Code d’accès enregistré',
  },
  remove: {
    action: 'Supprimer le code',
    title: 'Supprimer le code d’accès ?',
    message: 'Les agents devront entrer autrement.',
  },
  log: {
    title: 'Journal des consultations',
    view: 'A consulté le code',
    offlineCopy: 'L’a enregistré sur son téléphone pour la journée',
    offlineView: 'A consulté le code hors connexion',
    change: 'A défini le code',
    removal: 'A supprimé le code',
  },
  refusals: {
    notToday: 'Le code d’accès ne s’affiche que le jour de la mission.',
    cancelled: 'Cette mission est annulée : elle ne donne pas de code d’accès.',
  },
};
