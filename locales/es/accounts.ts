export default {
  signInSubject: 'Tu código para entrar en Stayswept',
  signInCode: '{{code}} es tu clave para entrar en Stayswept. Vale {{minutes}} minutos. No la compartas.',
  emailSubject: 'Confirma tu correo electrónico en Stayswept',
  emailCode:
    'Introduce {{code}} en Stayswept para confirmar esta dirección. El código vale {{minutes}} minutos. Si no lo has pedido, ignora este mensaje.',
  refusals: {
    badPhone: 'No parece un número de teléfono. Revisa los dígitos y el país.',
    badEmail: 'No parece una dirección de correo. Comprueba que esté bien escrita.',
    badCode: 'Introduce los seis dígitos del mensaje.',
    wrongCode_one: 'El código no es correcto. Revisa el último mensaje: te queda {{count}} intento.',
    wrongCode_other: 'El código no es correcto. Revisa el último mensaje: te quedan {{count}} intentos.',
    tooManyTries: 'El código no es correcto y era el último intento. Pide un código nuevo.',
    codeExpired: 'Ese código ya no vale. Pide uno nuevo.',
    codeNotSent: 'No hemos podido enviar el código. Inténtalo de nuevo en un minuto.',
    tooManyCodes: 'Puedes pedir {{limit}} códigos por hora. Inténtalo de nuevo en {{minutes}} min.',
    tooManyCodesFromHere:
      'Esta red ha alcanzado su límite de {{limit}} códigos por hora. Inténtalo de nuevo en {{minutes}} min.',
  },
};
