export default {
  subtitle: {
    organiser: 'Com os seus profissionais',
    cleaner: 'Com os seus organizadores',
  },
  empty: {
    title: 'Ainda não há conversas',
    organiser: 'Escreva a qualquer pessoa da sua equipa. As respostas aos seus pedidos também chegam aqui.',
    cleaner: 'Escreva às pessoas para quem trabalha ou responda a um pedido perto de si.',
  },
  start: 'Nova conversa',
  message: 'Mensagem',
  send: 'Enviar',
  sending: 'A enviar…',
  notSent: 'Não enviada',
  noMessages: 'Ainda sem mensagens. Diga olá.',
  request: 'Pedido: {{place}}',
  with: 'Com {{name}}',
  leave: {
    action: 'Sair da conversa',
    title: 'Sair desta conversa?',
    team: 'Ninguém lhe poderá escrever aqui até a abrir de novo. Os seus serviços mantêm-se.',
    request: 'Ninguém lhe poderá voltar a escrever aqui. Se aguarda resposta, o seu interesse é retirado.',
  },
  refusals: {
    left: 'O profissional saiu desta conversa.',
    closed: 'Esta conversa está encerrada.',
    notJoined: 'Poderá escrever-lhe quando aceitar o convite.',
    tooMany: 'Pode enviar {{limit}} mensagens por minuto. Tente de novo daqui a pouco.',
  },
};
