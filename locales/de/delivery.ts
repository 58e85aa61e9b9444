export default {
  invitation:
    '{{person}} lädt Sie zu {{organisation}} auf Stayswept ein. Melden Sie sich mit dieser Nummer an: {{link}}',
  invitationToTeam:
    '{{organisation}} lädt Sie ins Team auf Stayswept ein. Melden Sie sich mit dieser Nummer an: {{link}}',
  sms: { answer: 'Antworten: {{link}}' },
  moreNotices_one: '{{count}} weitere Mitteilung finden Sie in der App.',
  moreNotices_other: '{{count}} weitere Mitteilungen finden Sie in der App.',
  mail: {
    subjectWithMore: '{{title}} (+{{more}})',
    answer: 'Ansehen und antworten',
    open: 'In Stayswept öffnen',
    localTimes: 'Es gilt die Ortszeit des Objekts.',
    settings: 'Mitteilungen einstellen',
  },
  link: {
    answeredTitle: 'Danke, das war alles',
    answeredMessage:
      'Der Organisator hat Ihre Antwort. Plan, Checklisten und Zugangscodes finden Sie in der App.',
    endedTitle: 'Hier ist nichts mehr zu beantworten',
    endedMessage:
      'Die Angebote dieses Links wurden beantwortet, geändert oder zurückgezogen. Suchen Sie nach einer neueren Nachricht oder öffnen Sie Ihre Aufträge in der App.',
    openApp: 'Stayswept öffnen',
  },
  refusals: {
    linkEnded:
      'Über diesen Link lässt sich das Angebot nicht mehr beantworten. Suchen Sie eine neuere Nachricht oder öffnen Sie die App.',
  },
};
