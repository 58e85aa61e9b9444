export default {
  remove: {
    action: 'Aus dem Team entfernen',
    question: '{{name}} entfernen?',
    message:
      'Der Zugriff endet sofort, und nicht begonnene Aufträge sind wieder unbesetzt. Inhaber erfahren, welche Zugangscodes die Person gesehen hat.',
    done: '{{name}} ist nicht mehr im Team',
  },
  withdraw: {
    action: 'Einladung zurückziehen',
    question: 'Einladung an {{name}} zurückziehen?',
    message: 'Bereits vorgemerkte Aufträge sind dann wieder unbesetzt.',
    done: 'Einladung an {{name}} zurückgezogen',
  },
  leave: {
    action: 'Verlassen',
    question: '{{name}} verlassen?',
    message:
      'Nicht begonnene Aufträge gehen an den Organisator zurück. Zurückkehren können Sie nur mit einer neuen Einladung.',
    done: 'Sie haben {{name}} verlassen',
  },
  close: {
    action: 'Organisation schließen',
    hint: 'Soll sie weiterlaufen, machen Sie zuerst ein anderes Mitglied zum Inhaber.',
    question: '{{name}} endgültig schließen?',
    message:
      'Alle Objekte, Reinigungen, Berichte und Fotos werden gelöscht und das Team wird informiert. Das ist endgültig.',
    done: '{{name}} ist geschlossen',
  },
  handover: {
    question: 'Was geschieht mit der Organisation „{{name}}“?',
    why: 'Sie sind der einzige Inhaber dieser Organisation.',
    to: 'An {{name}} übergeben',
  },
  account: {
    profile: {
      title: 'Ihr Profil wird gelöscht',
      detail: 'Name, Nummer, E-Mail-Adresse und Foto werden gelöscht, und Sie verlassen alle Teams.',
    },
    jobs: {
      title: 'Kommende Aufträge gehen zurück',
      detail: 'Die Organisatoren erfahren, dass sie neu zu besetzen sind.',
    },
    reports: {
      title: 'Berichte bleiben bei der Organisation',
      detail: 'Sie erscheinen darin als ehemaliges Mitglied.',
    },
    action: 'Mein Konto löschen',
    question: 'Ihr Konto löschen?',
    final: 'Das ist endgültig. Was dieses Telefon noch nicht gesendet hat, geht verloren.',
    closesToo:
      'Damit löschen Sie auch die Objekte von {{names}} mit allen Berichten und Fotos. Das ist endgültig.',
    confirm: 'Endgültig löschen',
    done: 'Ihr Konto ist gelöscht',
  },
  refusals: {
    notYoursToRemove:
      'Nur ein Inhaber kann diese Person entfernen. Selbst austreten können Sie in den Einstellungen.',
    lastOwner:
      'Sie sind der einzige Inhaber. Machen Sie zuerst jemand anderen zum Inhaber oder schließen Sie die Organisation.',
    otherOwners: 'Diese Organisation hat weitere Inhaber. Sie können sie verlassen, aber nicht schließen.',
    undecided: 'Wählen Sie zuerst, wer {{name}} übernimmt, oder schließen Sie die Organisation.',
  },
};
