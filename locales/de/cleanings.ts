export default {
  refusals: {
    alreadyAccepted: 'Dieser Auftrag wurde inzwischen angenommen.',
    alreadyDecided: 'Dieser Vorschlag wurde schon beantwortet oder zurückgezogen.',
    archived: 'Dieses Objekt ist archiviert. Stellen Sie es zuerst wieder her.',
    badYear: 'Prüfen Sie das Jahr dieses Datums.',
    beforeCheckout: 'Die Gäste sind dann noch nicht abgereist. Es braucht eine spätere Zeit.',
    cancelled: 'Diese Reinigung wurde abgesagt.',
    changed: 'Diese Reinigung hat sich gerade geändert. Sehen Sie sie sich an und versuchen Sie es erneut.',
    dayPassed: 'Der Tag dieser Reinigung ist vorbei. Sie braucht einen neuen Termin.',
    dayTaken: 'Für diese Abreise gibt es schon eine andere Reinigung.',
    finished: 'Diese Reinigung ist abgeschlossen und lässt sich nicht mehr ändern.',
    inPast: 'Diese Zeit ist schon vorbei.',
    moved: 'Diese Reinigung wurde gerade verschoben. Prüfen Sie die neue Zeit.',
    movedTo: 'Dieser Auftrag wurde verschoben. Vorher: {{from}}. Jetzt: {{to}}. Bitte antworten Sie erneut.',
    notAccepted: 'Nehmen Sie den Auftrag an, bevor Sie einchecken.',
    notRestorable:
      'Nur eine von einem Organisator abgesagte Reinigung lässt sich wiederherstellen. Legen Sie eine neue an.',
    notStarted: 'Diese Reinigung hat noch nicht begonnen.',
    notToday: 'Sie können nur am Tag des Auftrags einchecken.',
    notYours: 'Dieser Auftrag liegt nicht mehr bei Ihnen.',
    proposalChanged: 'Der Vorschlag wurde gerade geändert. Sehen Sie sich zuerst den neuen an.',
    proposalWaiting:
      'Für diesen Auftrag wurde ein anderer Termin vorgeschlagen, der noch auf Antwort wartet.',
    sameTime: 'Diese Zeit hat der Auftrag schon. Wählen Sie eine andere.',
    started: 'Diese Reinigung hat schon begonnen und lässt sich nicht mehr ändern.',
    tooFar: 'Das ist mehr als ein Jahr nach dem Auftrag. Prüfen Sie das Datum.',
    tooManyTasks:
      'Eine Reinigung kann bis zu {{limit}} einmalige Aufgaben haben. Nehmen Sie den Rest in die Checkliste des Objekts auf.',
  },
};
