export default {
  plan: 'Votre formule',
  free: 'Gratuit',
  monthly: '{{amount}} par mois',
  inUse: 'En service',
  included: 'Sans frais',
  further: 'Chaque logement supplémentaire',
  rule: 'Une facture est émise au début de chaque mois pour vos logements à cette date. Les logements archivés ne comptent pas.',
  invoices: 'Factures',
  invoice: 'Nº {{number}} · {{amount}}',
  paid: 'Payée',
  due: 'À payer',
  empty: {
    title: 'Aucune facture',
    message: 'Vous n’avez rien à payer. Vos éventuelles factures apparaîtront ici.',
  },
};
