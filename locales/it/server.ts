export default {
  refusals: {
    invalid: 'Un dato del modulo manca o non è valido. Controllalo e riprova.',
    unreadable: 'Impossibile leggere la richiesta. Aggiorna l’app e riprova.',
    tooLarge: 'È troppo per un solo invio. Il limite è di {{megabytes}} MB.',
    signedOut: 'La sessione è terminata. Accedi di nuovo.',
    forbidden: 'Non hai accesso a questo contenuto.',
    notFound: 'Questo elemento non esiste più.',
    failed: 'Qualcosa è andato storto da parte nostra. Riprova.',
  },
};
