export default {
  title: 'Zugangscode',
  rule: 'Nur Inhaber sehen ihn, und die Reinigungskraft am Tag ihres Auftrags. Jeder Abruf wird protokolliert.',
  hidden: 'Der Code ist verborgen',
  show: 'Anzeigen',
  hide: 'Verbergen',
  change: 'Ändern',
  add: 'Zugangscode hinzufügen',
  none: 'Noch kein Zugangscode',
  form: {
    title: 'Neuer Zugangscode',
    hint: 'Bei mehreren Türen zum Beispiel „Tor 1234, Schlüsselbox 5678“.',
    saved: 'Zugangscode gespeichert',
  },
  remove: {
    action: 'Code entfernen',
    title: 'Zugangscode entfernen?',
    message: 'Reinigungskräfte brauchen dann einen anderen Zugang.',
  },
  log: {
    title: 'Abrufprotokoll',
    view: 'Hat den Code angesehen',
    offlineCopy: 'Hat ihn für den Tag auf dem Telefon gespeichert',
    offlineView: 'Hat den Code ohne Empfang angesehen',
    change: 'Hat den Code festgelegt',
    removal: 'Hat den Code entfernt',
  },
  refusals: {
    notToday: 'Der Zugangscode wird nur am Tag des Auftrags angezeigt.',
    cancelled: 'Dieser Auftrag wurde abgesagt, daher gibt es keinen Zugangscode.',
  },
};
