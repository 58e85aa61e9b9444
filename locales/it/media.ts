export default {
  title: 'Foto e video',
  photo: 'Foto',
  video: 'Video',
  retake: 'Rifai',
  previous: 'Precedente',
  add: {
    photo: 'Scatta foto',
    video: 'Gira video',
  },
  open: {
    photo: 'Apri la foto',
    video: 'Apri il video',
  },
  failed: 'Invio non riuscito',
  awaiting: 'In attesa di marca temporale',
  sending: 'Invio… {{percent}}%',
  serverTime: 'Ora del server: {{time}}',
  cannotShow: 'Ora non è possibile mostrare questa foto. Controlla la connessione.',
  notSaved: 'Non è stato salvato nulla. Controlla che il telefono abbia spazio libero e riprova.',
  recovered: 'L’ultima ripresa è stata salvata nel lavoro.',
  denied: {
    title: 'Stayswept non può usare la fotocamera',
    message:
      'Le foto di un rapporto devono venire dalla fotocamera. Consentila nelle impostazioni del telefono.',
    action: 'Apri le impostazioni',
  },
  refusals: {
    notMedia: 'Questo file non è una foto o un video leggibile. Rifallo con la fotocamera.',
    notPhoto: 'Questo file non è una foto leggibile. Usa un’immagine JPEG, PNG o WebP.',
    damaged: 'Questa foto è danneggiata e non si apre. Rifalla.',
    incomplete: 'Il file non è arrivato per intero. Riprova.',
    gone: 'Questo file non è più sul telefono. Rifallo.',
    photoTooLarge: 'Questa foto supera il limite di {{megabytes}} MB. Rifalla a una risoluzione più bassa.',
    videoTooLarge: 'Questo video supera il limite di {{megabytes}} MB. Girane uno più breve.',
    tooLargeForServer: 'Questo server non accetta file così grandi.',
  },
};
