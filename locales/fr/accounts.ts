export default {
  signInSubject: 'Votre code de connexion Stayswept',
  signInCode:
    '{{code}} est votre code de connexion Stayswept, valable {{minutes}} minutes. Ne le partagez jamais.',
  emailSubject: 'Confirmez votre adresse e-mail pour Stayswept',
  emailCode:
    'Saisissez {{code}} dans Stayswept pour confirmer cette adresse. Le code est valable {{minutes}} minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
  refusals: {
    badPhone: 'Ce numéro de téléphone semble incorrect. Vérifiez les chiffres et le pays.',
    badEmail: 'Cette adresse e-mail semble incorrecte. Vérifiez votre saisie.',
    badCode: 'Saisissez les six chiffres du message.',
    wrongCode_one: 'Ce code est incorrect. Vérifiez le dernier message : il vous reste {{count}} essai.',
    wrongCode_other: 'Ce code est incorrect. Vérifiez le dernier message : il vous reste {{count}} essais.',
    tooManyTries: 'Ce code est incorrect et c’était le dernier essai. Demandez un nouveau code.',
    codeExpired: 'Ce code n’est plus valable. Demandez-en un nouveau.',
    codeNotSent: 'Le code n’a pas pu être envoyé. Réessayez dans une minute.',
    tooManyCodes: 'Vous pouvez demander {{limit}} codes par heure. Réessayez dans {{minutes}} min.',
    tooManyCodesFromHere:
      'Ce réseau a atteint sa limite de {{limit}} codes par heure. Réessayez dans {{minutes}} min.',
  },
};
