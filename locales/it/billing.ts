export default {
  plan: 'Il tuo piano',
  free: 'Gratuito',
  monthly: '{{amount}} al mese',
  inUse: 'In uso',
  included: 'Senza costi',
  further: 'Ogni immobile in più',
  rule: 'All’inizio di ogni mese viene emessa una fattura per gli immobili che hai in quel momento. Quelli archiviati non contano.',
  invoices: 'Fatture',
  invoice: 'N. {{number}} · {{amount}}',
  paid: 'Pagata',
  due: 'Da pagare',
  empty: {
    title: 'Nessuna fattura',
    message: 'Non c’è nulla da pagare. Le eventuali fatture compariranno qui.',
  },
};
