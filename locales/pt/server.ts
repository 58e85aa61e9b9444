export default {
  refusals: {
    invalid: 'Há um campo do formulário em falta ou inválido. Verifique e tente de novo.',
    unreadable: 'Não foi possível ler o pedido. Atualize a aplicação e tente de novo.',
    tooLarge: 'É demasiado para enviar de uma vez. O limite é de {{megabytes}} MB.',
    signedOut: 'A sua sessão terminou. Inicie sessão novamente.',
    forbidden: 'Não tem acesso a isto.',
    notFound: 'Isto já não existe.',
    failed: 'Algo correu mal do nosso lado. Tente de novo.',
  },
};
