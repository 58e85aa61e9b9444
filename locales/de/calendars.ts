export default {
  add: 'Kalender hinzufügen',
  empty: {
    title: 'Noch kein Kalender',
    message:
      'Fügen Sie den Airbnb-, Booking.com- oder Vrbo-Kalender dieses Objekts hinzu, und aus jeder Abreise wird eine Reinigung.',
    forManagers:
      'Sobald ein Inhaber die Buchungskalender dieses Objekts hinzufügt, wird aus jeder Abreise eine Reinigung.',
  },
  counts: {
    stays_one: '{{count}}\u00A0Aufenthalt',
    stays_other: '{{count}}\u00A0Aufenthalte',
    blocks_one: '{{count}}\u00A0Sperre',
    blocks_other: '{{count}}\u00A0Sperren',
    created_one: '{{count}}\u00A0Reinigung angelegt',
    created_other: '{{count}}\u00A0Reinigungen angelegt',
    cancelled_one: '{{count}}\u00A0Reinigung abgesagt',
    cancelled_other: '{{count}}\u00A0Reinigungen abgesagt',
  },
  month: {
    blocked: 'Gesperrt',
    cleaning: 'Reinigung',
    cleaningAt: 'Reinigung um {{time}}',
  },
  source: {
    synced: 'Abgleich {{ago}}',
    lastSynced: 'Letzter Abgleich: {{when}}',
    notSynced: 'Noch nicht abgeglichen',
    syncNow: '{{name}} jetzt abgleichen',
    actions: 'Weitere Aktionen für {{name}}',
    replace: 'Link ersetzen',
    replaceHint: 'Reinigungen bleiben für jeden Aufenthalt bestehen, den auch der neue Link enthält.',
    connection: 'Verbindung öffnen',
    remove: 'Kalender entfernen',
    removeTitle: '{{name}} entfernen?',
    removeCancelsNone: 'Es wird keine Reinigung abgesagt. Neue Buchungen dort erhalten keine Reinigung mehr.',
    removeCancels_one:
      'Damit wird {{count}} künftige Reinigung abgesagt und ihre Reinigungskraft informiert.',
    removeCancels_other:
      'Damit werden {{count}} künftige Reinigungen abgesagt und ihre Reinigungskräfte informiert.',
    removed: '{{name}} entfernt',
    unreadable_one: 'Bei {{count}} Eintrag ist das Datum nicht lesbar. Korrigieren Sie ihn in {{name}}.',
    unreadable_other: 'Bei {{count}} Einträgen ist das Datum nicht lesbar. Korrigieren Sie sie in {{name}}.',
  },
  errors: {
    gone: '{{name}} kennt diesen Link nicht mehr. Ihre Reinigungen bleiben bestehen.',
    denied:
      '{{name}} lehnt diesen Link ab. Kopieren Sie einen neuen aus den Kalendereinstellungen. Ihre Reinigungen bleiben bestehen.',
    busy: '{{name}} hat uns gebeten zu warten. Wir versuchen es wieder, sobald es geht. Ihre Reinigungen bleiben bestehen.',
    down: '{{name}} hat eine Störung. Wir versuchen es weiter. Ihre Reinigungen bleiben bestehen.',
    unreachable: '{{name}} ist nicht erreichbar. Wir versuchen es weiter. Ihre Reinigungen bleiben bestehen.',
    timedOut:
      '{{name}} hat nicht innerhalb von {{seconds}} Sekunden geantwortet. Wir versuchen es weiter. Ihre Reinigungen bleiben bestehen.',
    privateAddress:
      'Dieser Link führt jetzt in ein privates Netz. Ersetzen Sie ihn durch einen öffentlichen. Ihre Reinigungen bleiben bestehen.',
    tooManyRedirects:
      'Dieser Link leitet mehr als {{redirects}}-mal weiter. Kopieren Sie einen neuen. Ihre Reinigungen bleiben bestehen.',
    tooLarge:
      'Dieser Kalender ist inzwischen größer als {{megabytes}} MB. Nutzen Sie einen Link nur für dieses Objekt. Ihre Reinigungen bleiben bestehen.',
    tooManyEvents:
      'Dieser Kalender hat über {{events, number}} Termine. Nutzen Sie einen Link nur für dieses Objekt. Ihre Reinigungen bleiben bestehen.',
    notCalendar:
      '{{name}} hat etwas anderes als einen Kalender gesendet. Bleibt das so, kopieren Sie einen neuen Link. Ihre Reinigungen bleiben bestehen.',
    damaged:
      'Der Kalender von {{name}} war nicht lesbar. Wir versuchen es erneut. Ihre Reinigungen bleiben bestehen.',
    suddenlyEmpty:
      '{{name}} zeigt plötzlich keine Buchungen mehr, meist wegen einer Störung dort. Ihre Reinigungen bleiben bestehen.',
    keyRefused:
      '{{name}} akzeptiert Ihren Schlüssel nicht mehr. Geben Sie einen neuen ein. Ihre Reinigungen bleiben bestehen.',
    listingGone:
      'Dieses Inserat gibt es bei {{name}} nicht mehr. Verknüpfen Sie ein anderes oder entfernen Sie diesen Kalender. Ihre Reinigungen bleiben bestehen.',
  },
  entry: {
    kinds: {
      stay: 'Aufenthalt über {{name}}',
      block: 'Gesperrt bei {{name}}',
      tentative: 'Anfrage bei {{name}}',
      echo: 'Geschlossen bei {{name}}',
    },
    hints: {
      stay: 'Ausschalten, wenn keine Gäste da sind.',
      block: 'Einschalten, wenn Sie oder Freunde dort wohnen.',
      tentative: 'Die Reinigung entsteht mit der Bestätigung von selbst.',
      echo: 'Diese Nächte wiederholen einen Aufenthalt aus einem anderen Kalender.',
    },
    from: 'Von',
    until: 'Bis',
    code: 'Buchung {{code}}',
    needsCleaning: 'Reinigung nötig',
    estimated: 'Geschätzt',
    pet: 'Mit Haustier',
    baby: 'Mit Baby',
    openCleaning: 'Reinigung öffnen',
  },
  questions: {
    sameGuests: {
      title: 'Dieselben Gäste oder neue?',
      message:
        'Ein Aufenthalt bei {{name}} ist länger geworden, und am {{day}} wechseln vielleicht die Gäste. Bis zu Ihrer Antwort ist an dem Tag eine Reinigung geplant.',
      yes: 'Neue Gäste',
      no: 'Dieselben',
    },
    hiddenCheckout: {
      title: 'Reisen am {{day}} Gäste ab?',
      message:
        '{{name}} zeigt die Nächte davor als geschlossen, aber nicht, ob Gäste da sind. An dem Tag ist noch keine Reinigung geplant.',
      yes: 'Reinigung anlegen',
      no: 'Keine Abreise',
    },
    leftEarly: {
      title: 'Ist jetzt eine Reinigung nötig?',
      message:
        'Ein Aufenthalt bei {{name}} wurde am {{day}} storniert, nach der geplanten Anreise der Gäste.',
      yes: 'Reinigung anlegen',
      no: 'Nicht nötig',
    },
    emptyCalendar: {
      title: 'Wurden alle diese Aufenthalte storniert?',
      message:
        '{{name}} zeigt seit {{day}} keine Buchungen. Sehen Sie zuerst dort nach: Die Reinigungen bleiben bis zu Ihrer Antwort bestehen.',
      yes: 'Behalten',
      no: 'Alle absagen',
    },
    cancelAll: 'Alle künftigen Reinigungen aus {{name}} absagen?',
    settled: 'Danke, das ist geklärt',
  },
  link: {
    where: 'Wo ist das Objekt inseriert?',
    other: 'Andere',
    label: 'Kalenderlink',
    hint: 'Er wird verschlüsselt gespeichert, und Ihr Team sieht ihn nie.',
    submit: 'Hinzufügen',
    software: 'Verwaltungs­software verbinden',
    softwareHint: 'Hostaway, Beds24 oder Smoobu',
    connected: '{{name}} ist verbunden',
    fromNowOn: 'Wir prüfen den Kalender alle 30 Minuten, und die Reinigungen folgen seinen Buchungen.',
    another: 'Weiteren Kalender hinzufügen',
    steps: {
      airbnb: {
        first: 'Öffnen Sie in Airbnb „Kalender“ und wählen Sie das Inserat.',
        second:
          'Gehen Sie zu „Verfügbarkeit“, „Kalender verknüpfen“ und „Mit einer anderen Website verknüpfen“.',
        third: 'Kopieren Sie den Airbnb-Kalenderlink und fügen Sie ihn unten ein.',
      },
      booking: {
        first: 'Öffnen Sie im Extranet von Booking.com „Raten und Verfügbarkeit“.',
        second:
          'Wählen Sie „Kalender synchronisieren“, fügen Sie eine Verbindung hinzu und gehen Sie weiter zum Export.',
        third: 'Kopieren Sie den Link und fügen Sie ihn unten ein.',
      },
      vrbo: {
        first: 'Wählen Sie in Vrbo (FeWo-direkt) das Objekt und öffnen Sie „Kalender“.',
        second: 'Wählen Sie „Import und Export“, dann „Kalender exportieren“.',
        third: 'Kopieren Sie den Link und fügen Sie ihn unten ein.',
      },
      other: {
        first: 'Öffnen Sie die Kalendereinstellungen Ihrer Buchungsseite oder Software.',
        second: 'Suchen Sie nach „Export“, „Synchronisieren“ oder „iCal“.',
        third: 'Kopieren Sie den Link, der oft auf .ics endet, und fügen Sie ihn unten ein.',
      },
    },
  },
  refusals: {
    notALink: 'Fügen Sie den ganzen Link ein. Er beginnt mit https:// oder webcal://.',
    listingPage:
      'Das ist eine Seite Ihres Inserats, nicht sein Kalender. Kopieren Sie den Exportlink aus den Kalendereinstellungen.',
    alreadyAdded: 'Dieser Kalender wurde bereits zu {{property}} hinzugefügt.',
    tooManyCalendars: 'Ein Objekt kann bis zu {{limit}} Kalender haben. Entfernen Sie zuerst einen.',
    hasNoLink: 'Dieser Kalender stammt aus einer Verwaltungssoftware und hat keinen Link zum Ersetzen.',
    alreadySettled: 'Diese Frage ist bereits geklärt.',
    syncedTooOften:
      'Sie können bis zu {{limit}}-mal pro Minute abgleichen. Versuchen Sie es gleich noch einmal.',
    gone: 'Unter diesem Link wurde nichts gefunden. Prüfen Sie, ob Sie ihn ganz kopiert haben.',
    denied:
      'Die Seite lehnt diesen Link ab. Kopieren Sie einen neuen Exportlink aus den Kalendereinstellungen.',
    busy: 'Die Seite erhält zu viele Anfragen. Versuchen Sie es in ein paar Minuten erneut.',
    down: 'Die Seite hat eine Störung. Versuchen Sie es in ein paar Minuten erneut.',
    unreachable:
      'Dieser Link ist nicht erreichbar. Prüfen Sie ihn auf Tippfehler und versuchen Sie es erneut.',
    timedOut:
      'Die Seite hat nicht innerhalb von {{seconds}} Sekunden geantwortet. Versuchen Sie es in ein paar Minuten erneut.',
    privateAddress:
      'Dieser Link führt in ein privates Netz. Nutzen Sie einen, der überall im Internet funktioniert.',
    tooManyRedirects:
      'Dieser Link leitet mehr als {{redirects}}-mal weiter. Kopieren Sie den Exportlink aus den Kalendereinstellungen.',
    tooLarge:
      'Dieser Kalender überschreitet die Grenze von {{megabytes}} MB. Nutzen Sie einen Link nur für dieses Objekt.',
    tooManyEvents:
      'Dieser Kalender überschreitet die Grenze von {{events, number}} Terminen. Nutzen Sie einen Link nur für dieses Objekt.',
    notCalendar:
      'Dieser Link führt zu einer Webseite, nicht zu einem Kalender. Kopieren Sie den Exportlink aus den Kalendereinstellungen.',
    damaged:
      'Dieser Kalender ist unvollständig oder nicht lesbar. Versuchen Sie es erneut oder kopieren Sie einen neuen Link.',
  },
};
