export default {
  signInSubject: 'O seu código para entrar no Stayswept',
  signInCode: '{{code}} é o seu código Stayswept. Válido por {{minutes}} min. Não o partilhe.',
  emailSubject: 'Confirme o seu e-mail no Stayswept',
  emailCode:
    'Introduza {{code}} no Stayswept para confirmar este endereço. O código é válido por {{minutes}} minutos. Se não o pediu, ignore esta mensagem.',
  refusals: {
    badPhone: 'Não parece um número de telefone. Verifique os dígitos e o país.',
    badEmail: 'Não parece um endereço de e-mail. Verifique se está bem escrito.',
    badCode: 'Introduza os seis dígitos da mensagem.',
    wrongCode_one: 'O código não está correto. Veja a última mensagem: resta-lhe {{count}} tentativa.',
    wrongCode_other: 'O código não está correto. Veja a última mensagem: restam-lhe {{count}} tentativas.',
    tooManyTries: 'O código não está correto e era a última tentativa. Peça um novo código.',
    codeExpired: 'Esse código já não é válido. Peça um novo.',
    codeNotSent: 'Não foi possível enviar o código. Tente de novo dentro de um minuto.',
    tooManyCodes: 'Pode pedir {{limit}} códigos por hora. Tente de novo dentro de {{minutes}} min.',
    tooManyCodesFromHere:
      'Esta rede atingiu o limite de {{limit}} códigos por hora. Tente de novo dentro de {{minutes}} min.',
  },
};
