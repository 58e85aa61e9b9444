export default {
  you: '{{name}} (Sie)',
  invited: 'Eingeladen',
  people_one: '{{count}} Person',
  people_other: '{{count}} Personen',
  roles: {
    owner: 'Inhaber',
    manager: 'Manager',
    cleaner: 'Reinigungskraft',
  },
  sections: {
    owner: 'Inhaber',
    manager: 'Manager',
    cleaner: 'Reinigungskräfte',
  },
  rights: {
    owner:
      'Inhaber sehen und ändern alles, auch Zugangscodes und Abrechnung, und können andere Inhaber entfernen.',
    manager:
      'Manager betreuen Reinigungen, Reinigungskräfte und Vorräte der gewählten Objekte. Abrechnung und Kalenderlinks sehen sie nicht, Zugangscodes nur bei eigenen Aufträgen.',
    cleaner: 'Reinigungskräfte sehen nur ihre Aufträge und den Zugangscode am jeweiligen Tag.',
  },
  make: {
    owner: {
      action: 'Zum Inhaber machen',
      question: '{{name}} zum Inhaber machen?',
    },
    manager: {
      action: 'Zum Manager machen',
    },
    cleaner: {
      action: 'Zur Reinigungskraft machen',
      question: '{{name}} zur Reinigungskraft machen?',
    },
  },
  alone: {
    title: 'Bisher sind nur Sie im Team',
    message: 'Laden Sie Ihre Reinigungskraft per Handynummer ein. Aufträge können Sie sofort vergeben.',
  },
  invite: {
    cleaner: {
      title: 'Reinigungskraft einladen',
      instead: 'Stattdessen Reinigungskraft einladen',
    },
    manager: {
      title: 'Manager einladen',
      instead: 'Stattdessen Manager einladen',
    },
    explanation: 'Wir senden einen Link per SMS. Vergebene Aufträge warten bis zum Beitritt.',
    phone: 'Handynummer',
    name: 'Name (optional)',
    fromFirm: 'Aus {{name}} wählen',
    makeDefault: 'Feste Reinigungskraft für {{name}}',
    send: 'Einladung senden',
    question: '{{phone}} einladen?',
    warning:
      'Prüfen Sie jede Ziffer. Wer diese Nummer hat, kann Ihrem Team beitreten und die Zugangscodes seiner Aufträge sehen.',
    confirm: 'Ja, einladen',
    correct: 'Nummer ändern',
    sent: 'Einladung an {{phone}} gesendet',
  },
  invitation: {
    from: {
      cleaner: '{{name}} lädt Sie als Reinigungskraft ein.',
      organiser: '{{name}} lädt Sie als Manager ein.',
    },
    join: 'Beitreten',
    decline: 'Ablehnen',
    declineQuestion: 'Einladung von {{name}} ablehnen?',
    joined: 'Sie sind {{name}} beigetreten',
    switchTo: {
      cleaner:
        'Sie sind {{name}} beigetreten. Wechseln Sie in den Einstellungen zum Reinigen, um Ihre Aufträge zu sehen.',
      organiser:
        'Sie sind {{name}} beigetreten. Wechseln Sie in den Einstellungen zum Organisieren, um die Objekte zu sehen.',
    },
  },
  managed: {
    title: 'Betreute Objekte',
    later: 'Sobald Sie Objekte angelegt haben, können Sie sie zuweisen.',
  },
  member: {
    title: 'Teammitglied',
    notJoined: 'Eingeladen, noch nicht beigetreten',
    role: 'Rolle',
    call: 'Anrufen',
    resend: 'Einladung erneut senden',
    coming: 'Kommende Aufträge',
    nothingComing: 'Noch keine. Vergeben Sie einen im Plan.',
    restOnSchedule: 'Die späteren stehen im Plan.',
    months: 'Reinigungen und Stunden',
    nothingDone: 'Erledigte Aufträge werden hier monatlich zusammengezählt.',
  },
  organisations: {
    title: 'Meine Organisationen',
    switch: 'Organisation wechseln',
    switchFrom: '{{name}}: Organisation wechseln',
    menu: 'Optionen für {{name}}',
    rename: 'Umbenennen',
    name: 'Name der Organisation',
    nameHint: 'Reinigungskräfte sehen ihn in Einladungen und Angeboten.',
    start: 'Eigene Organisation anlegen',
    none: 'Sie sind noch in keinem Team',
    howToJoin: 'Bitten Sie Ihre Auftraggeber, Ihre Nummer {{phone}} einzuladen.',
  },
  refusals: {
    notInTeam: 'Diese Person ist nicht mehr im Team. Wählen Sie jemand anderen.',
    alreadyMember: 'Das ist die Nummer von {{name}}, bereits Mitglied des Teams.',
    alreadyInvited:
      'Diese Nummer wurde schon eingeladen. In der Teamliste können Sie die Einladung erneut senden.',
    alreadyJoined: 'Diese Person ist bereits beigetreten.',
    notJoined: 'Inhaber kann die Person erst nach dem Beitritt werden.',
    ownRole: 'Nur ein anderer Inhaber kann Ihre Rolle ändern.',
    tooManyInvitations: 'Sie können {{limit}} Einladungen pro Tag senden. Versuchen Sie es morgen wieder.',
  },
};
