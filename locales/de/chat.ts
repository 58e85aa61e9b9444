export default {
  subtitle: {
    organiser: 'Sie und Ihre Reinigungskräfte',
    cleaner: 'Sie und Ihre Organisatoren',
  },
  empty: {
    title: 'Noch keine Unterhaltungen',
    organiser: 'Schreiben Sie jemandem aus Ihrem Team. Auch Antworten auf Ihre Anfragen kommen hier an.',
    cleaner: 'Schreiben Sie Ihren Auftraggebern oder antworten Sie auf eine Anfrage in Ihrer Nähe.',
  },
  start: 'Neuer Chat',
  message: 'Nachricht',
  send: 'Senden',
  sending: 'Wird gesendet …',
  notSent: 'Nicht gesendet',
  noMessages: 'Noch keine Nachrichten. Sagen Sie Hallo.',
  request: 'Anfrage: {{place}}',
  with: 'Mit {{name}}',
  leave: {
    action: 'Chat verlassen',
    title: 'Diesen Chat verlassen?',
    team: 'Hier kann Ihnen niemand schreiben, bis Sie ihn wieder öffnen. Ihre Aufträge bleiben bestehen.',
    request:
      'Hier kann Ihnen niemand mehr schreiben. Warten Sie noch auf Antwort, ziehen Sie damit Ihr Interesse zurück.',
  },
  refusals: {
    left: 'Die Reinigungskraft hat diesen Chat verlassen.',
    closed: 'Dieser Chat ist geschlossen.',
    notJoined: 'Sie können schreiben, sobald die Person beigetreten ist.',
    tooMany: 'Sie können {{limit}} Nachrichten pro Minute senden. Versuchen Sie es gleich noch einmal.',
  },
};
