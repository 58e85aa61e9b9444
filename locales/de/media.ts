export default {
  title: 'Fotos und Videos',
  photo: 'Foto',
  video: 'Video',
  retake: 'Neu aufnehmen',
  previous: 'Zurück',
  add: {
    photo: 'Foto',
    video: 'Video',
  },
  open: {
    photo: 'Foto öffnen',
    video: 'Video öffnen',
  },
  failed: 'Nicht gesendet',
  awaiting: 'Wartet auf Zeitstempel',
  sending: 'Wird gesendet … {{percent}} %',
  serverTime: 'Serverzeit {{time}}',
  cannotShow: 'Dieses Foto lässt sich gerade nicht anzeigen. Prüfen Sie Ihre Verbindung.',
  notSaved:
    'Die Aufnahme wurde nicht gespeichert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  recovered: 'Ihre letzte Aufnahme wurde beim Auftrag gespeichert.',
  denied: {
    title: 'Stayswept darf die Kamera nicht nutzen',
    message:
      'Fotos für einen Bericht müssen von der Kamera stammen. Erlauben Sie den Zugriff in den Einstellungen des Telefons.',
    action: 'Einstellungen öffnen',
  },
  refusals: {
    notMedia: 'Diese Datei ist kein lesbares Foto oder Video. Nehmen Sie sie mit der Kamera neu auf.',
    notPhoto: 'Diese Datei ist kein lesbares Foto. Verwenden Sie ein JPEG-, PNG- oder WebP-Bild.',
    damaged: 'Dieses Foto ist beschädigt und lässt sich nicht öffnen. Nehmen Sie es neu auf.',
    incomplete: 'Die Datei ist nicht vollständig angekommen. Versuchen Sie es erneut.',
    gone: 'Diese Datei ist nicht mehr auf dem Telefon. Nehmen Sie sie neu auf.',
    photoTooLarge:
      'Dieses Foto überschreitet die Grenze von {{megabytes}} MB. Nehmen Sie es mit geringerer Auflösung neu auf.',
    videoTooLarge: 'Dieses Video überschreitet die Grenze von {{megabytes}} MB. Nehmen Sie ein kürzeres auf.',
    tooLargeForServer: 'Dieser Server nimmt so große Dateien nicht an.',
  },
};
