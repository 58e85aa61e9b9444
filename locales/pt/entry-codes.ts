export default {
  title: 'Código de acesso',
  rule: 'Só os proprietários o veem e, no dia do serviço, quem limpa. Cada consulta fica registada.',
  hidden: 'O código está oculto',
  show: 'Mostrar',
  hide: 'Ocultar',
  change: 'Alterar',
  add: 'Adicionar o código de acesso',
  none: 'Ainda sem código de acesso',
  form: {
    title: 'Novo código de acesso',
    hint: 'Para várias portas, escreva por exemplo «Portão 1234, cofre 5678».',
    saved: 'Código de acesso guardado',
  },
  remove: {
    action: 'Remover o código',
    title: 'Remover o código de acesso?',
    message: 'Quem limpa vai precisar de outra forma de entrar.',
  },
  log: {
    title: 'Registo de consultas',
    view: 'Viu o código',
    offlineCopy: 'Guardou-o no telemóvel para esse dia',
    offlineView: 'Viu o código sem rede',
    change: 'Definiu o código',
    removal: 'Removeu o código',
  },
  refusals: {
    notToday: 'O código de acesso só é mostrado no dia do serviço.',
    cancelled: 'Este serviço foi cancelado, por isso não tem código de acesso.',
  },
};
