export default {
  add: 'Adicionar um calendário',
  empty: {
    title: 'Ainda sem calendários',
    message:
      'Adicione o calendário Airbnb, Booking.com ou Vrbo desta propriedade e cada saída passa a ser uma limpeza.',
    forManagers:
      'Quando um proprietário adicionar os calendários desta propriedade, cada saída passa a ser uma limpeza.',
  },
  counts: {
    stays_one: '{{count}}\u00A0estadia',
    stays_other: '{{count}}\u00A0estadias',
    blocks_one: '{{count}}\u00A0bloqueio',
    blocks_other: '{{count}}\u00A0bloqueios',
    created_one: '{{count}}\u00A0limpeza criada',
    created_other: '{{count}}\u00A0limpezas criadas',
    cancelled_one: '{{count}}\u00A0limpeza cancelada',
    cancelled_other: '{{count}}\u00A0limpezas canceladas',
  },
  month: {
    blocked: 'Bloqueado',
    cleaning: 'Limpeza',
    cleaningAt: 'Limpeza às {{time}}',
  },
  source: {
    synced: 'Sincronizado {{ago}}',
    lastSynced: 'Última sincronização: {{when}}',
    notSynced: 'Ainda não sincronizado',
    syncNow: 'Sincronizar {{name}} agora',
    actions: 'Mais ações para {{name}}',
    replace: 'Substituir o link',
    replaceHint: 'Mantêm-se as limpezas de todas as estadias que o novo link também tenha.',
    connection: 'Abrir a ligação',
    remove: 'Remover o calendário',
    removeTitle: 'Remover {{name}}?',
    removeCancelsNone:
      'Nenhuma limpeza será cancelada. As novas reservas deste calendário deixam de ter limpeza.',
    removeCancels_one: 'Isto cancela {{count}} limpeza futura e o respetivo profissional é avisado.',
    removeCancels_other:
      'Isto cancela {{count}} limpezas futuras e os respetivos profissionais são avisados.',
    removed: 'Calendário {{name}} removido',
    unreadable_one: '{{count}} entrada tem datas ilegíveis. Corrija-a em {{name}}.',
    unreadable_other: '{{count}} entradas têm datas ilegíveis. Corrija-as em {{name}}.',
  },
  errors: {
    gone: '{{name}} já não reconhece este link. As suas limpezas mantêm-se.',
    denied:
      '{{name}} recusa este link. Copie um novo nas definições do calendário. As suas limpezas mantêm-se.',
    busy: '{{name}} pediu-nos para aguardar e voltaremos a tentar assim que possível. As suas limpezas mantêm-se.',
    down: '{{name}} está com problemas e vamos continuar a tentar. As suas limpezas mantêm-se.',
    unreachable: 'Não é possível contactar {{name}} e vamos continuar a tentar. As suas limpezas mantêm-se.',
    timedOut:
      '{{name}} demorou mais de {{seconds}} segundos a responder e vamos continuar a tentar. As suas limpezas mantêm-se.',
    privateAddress:
      'Este link leva agora a uma rede privada. Substitua-o por um público. As suas limpezas mantêm-se.',
    tooManyRedirects:
      'Este link redireciona mais de {{redirects}} vezes. Copie um novo. As suas limpezas mantêm-se.',
    tooLarge:
      'Este calendário já ultrapassa {{megabytes}} MB. Use um link só para esta propriedade. As suas limpezas mantêm-se.',
    tooManyEvents:
      'Este calendário tem mais de {{events, number}} eventos. Use um link só para esta propriedade. As suas limpezas mantêm-se.',
    notCalendar:
      '{{name}} enviou algo que não é um calendário. Se continuar, copie um novo link. As suas limpezas mantêm-se.',
    damaged:
      'Não foi possível ler o calendário de {{name}} e vamos tentar de novo. As suas limpezas mantêm-se.',
    suddenlyEmpty:
      'De repente, {{name}} não mostra reservas, o que costuma ser uma falha do site. As suas limpezas mantêm-se.',
    keyRefused: '{{name}} já não aceita a sua chave. Introduza uma nova. As suas limpezas mantêm-se.',
    listingGone:
      'Este anúncio já não existe em {{name}}. Associe outro ou remova este calendário. As suas limpezas mantêm-se.',
  },
  entry: {
    kinds: {
      stay: 'Estadia {{name}}',
      block: 'Bloqueado em {{name}}',
      tentative: 'Pedido em {{name}}',
      echo: 'Fechado em {{name}}',
    },
    hints: {
      stay: 'Desative se não houver hóspedes.',
      block: 'Ative se for para si ou para amigos.',
      tentative: 'A limpeza é criada assim que for confirmado.',
      echo: 'Estas noites repetem uma estadia de outro calendário.',
    },
    from: 'De',
    until: 'Até',
    code: 'Reserva {{code}}',
    needsCleaning: 'Precisa de limpeza',
    estimated: 'Estimativa',
    pet: 'Com animal',
    baby: 'Com bebé',
    openCleaning: 'Abrir a limpeza',
  },
  questions: {
    sameGuests: {
      title: 'Os mesmos hóspedes ou novos?',
      message:
        'Uma estadia em {{name}} abrange agora {{day}}, dia em que os hóspedes podem mudar. Esse dia tem limpeza até responder.',
      yes: 'Novos',
      no: 'Os mesmos',
    },
    hiddenCheckout: {
      title: 'Há saída de hóspedes neste dia: {{day}}?',
      message:
        '{{name}} mostra as noites anteriores como fechadas, mas não diz se há hóspedes. Esse dia ainda não tem limpeza.',
      yes: 'Adicionar limpeza',
      no: 'Ninguém sai',
    },
    leftEarly: {
      title: 'É preciso limpar agora?',
      message: 'Uma estadia em {{name}} foi anulada ({{day}}) depois da chegada prevista dos hóspedes.',
      yes: 'Adicionar limpeza',
      no: 'Não é preciso',
    },
    emptyCalendar: {
      title: 'Todas estas estadias foram canceladas?',
      message:
        '{{name}} não mostra reservas desde {{day}}. Confirme primeiro no site: as limpezas mantêm-se até responder.',
      yes: 'Manter limpezas',
      no: 'Cancelá-las',
    },
    cancelAll: 'Cancelar todas as limpezas futuras de {{name}}?',
    settled: 'Obrigado, está resolvido',
  },
  link: {
    where: 'Onde está o anúncio?',
    other: 'Outro',
    label: 'Link do calendário',
    hint: 'É guardado cifrado e a sua equipa nunca o vê.',
    submit: 'Adicionar calendário',
    software: 'Ligar software de gestão',
    softwareHint: 'Hostaway, Beds24 ou Smoobu',
    connected: 'Calendário {{name}} ligado',
    fromNowOn: 'Consultamo-lo a cada 30 minutos e as limpezas acompanham as reservas.',
    another: 'Adicionar outro calendário',
    steps: {
      airbnb: {
        first: 'No Airbnb, abra Calendário e escolha o anúncio.',
        second: 'Vá a Disponibilidade, Associar calendários e depois Associar a outro site.',
        third: 'Copie o link do calendário Airbnb e cole-o abaixo.',
      },
      booking: {
        first: 'Na extranet da Booking.com, abra Tarifas e disponibilidade.',
        second: 'Escolha Sincronizar calendários, adicione uma ligação e avance para a exportação.',
        third: 'Copie o link e cole-o abaixo.',
      },
      vrbo: {
        first: 'No Vrbo, escolha a propriedade e abra Calendário.',
        second: 'Escolha Importar e exportar e depois Exportar calendário.',
        third: 'Copie o link e cole-o abaixo.',
      },
      other: {
        first: 'Abra as definições do calendário do seu site ou software de reservas.',
        second: 'Procure Exportar, Sincronizar ou iCal.',
        third: 'Copie o link, que costuma terminar em .ics, e cole-o abaixo.',
      },
    },
  },
  refusals: {
    notALink: 'Cole o link completo. Começa por https:// ou webcal://.',
    listingPage:
      'É uma página do seu anúncio, não o calendário. Copie o link de exportação nas definições do calendário.',
    alreadyAdded: 'Este calendário já foi adicionado a {{property}}.',
    tooManyCalendars: 'Uma propriedade pode ter até {{limit}} calendários. Remova um primeiro.',
    hasNoLink: 'Este calendário vem de um software de gestão e não tem link para substituir.',
    alreadySettled: 'Esta pergunta já foi resolvida.',
    syncedTooOften: 'Pode sincronizar até {{limit}} vezes por minuto. Tente de novo dentro de momentos.',
    gone: 'Não há nada neste link. Verifique se o copiou por inteiro.',
    denied: 'O site recusa este link. Copie um novo nas definições do calendário.',
    busy: 'O site está a receber demasiados pedidos. Tente de novo dentro de alguns minutos.',
    down: 'O site está com problemas. Tente de novo dentro de alguns minutos.',
    unreachable: 'Não é possível aceder a este link. Verifique se está bem escrito e tente de novo.',
    timedOut:
      'O site demorou mais de {{seconds}} segundos a responder. Tente de novo dentro de alguns minutos.',
    privateAddress: 'Este link leva a uma rede privada. Use um que funcione em qualquer ponto da Internet.',
    tooManyRedirects:
      'Este link redireciona mais de {{redirects}} vezes. Copie o link de exportação nas definições do calendário.',
    tooLarge:
      'Este calendário ultrapassa o limite de {{megabytes}} MB. Use um link só para esta propriedade.',
    tooManyEvents:
      'Este calendário ultrapassa o limite de {{events, number}} eventos. Use um link só para esta propriedade.',
    notCalendar:
      'Este link leva a uma página web, não a um calendário. Copie o link de exportação nas definições do calendário.',
    damaged: 'Este calendário chegou incompleto ou é ilegível. Tente de novo ou copie um novo link.',
  },
};
