export default {
  plan: 'Ihr Tarif',
  free: 'Kostenlos',
  monthly: '{{amount}} pro Monat',
  inUse: 'In Verwendung',
  included: 'Kostenfrei',
  further: 'Jedes weitere Objekt',
  rule: 'Zu Monatsbeginn erhalten Sie eine Rechnung über die Objekte, die Sie dann haben. Archivierte zählen nicht.',
  invoices: 'Rechnungen',
  invoice: 'Nr. {{number}} · {{amount}}',
  paid: 'Bezahlt',
  due: 'Offen',
  empty: {
    title: 'Keine Rechnungen',
    message: 'Es ist nichts zu zahlen. Künftige Rechnungen erscheinen hier.',
  },
};
