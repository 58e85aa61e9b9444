export default {
  you: '{{name}} (eu)',
  invited: 'Convidado',
  people_one: '{{count}} pessoa',
  people_other: '{{count}} pessoas',
  roles: {
    owner: 'Proprietário',
    manager: 'Gestor',
    cleaner: 'Profissional de limpeza',
  },
  sections: {
    owner: 'Proprietários',
    manager: 'Gestores',
    cleaner: 'Profissionais de limpeza',
  },
  rights: {
    owner:
      'Um proprietário vê e altera tudo, incluindo códigos de acesso e faturação, e pode remover outros proprietários.',
    manager:
      'Um gestor trata das limpezas, dos profissionais e dos consumíveis das propriedades que escolher. Não vê a faturação nem os links dos calendários, e só vê o código de acesso dos seus próprios serviços.',
    cleaner: 'Um profissional vê apenas os seus serviços, e o código de acesso no próprio dia.',
  },
  make: {
    owner: {
      action: 'Tornar proprietário',
      question: 'Tornar {{name}} proprietário?',
    },
    manager: {
      action: 'Tornar gestor',
    },
    cleaner: {
      action: 'Tornar profissional de limpeza',
      question: 'Tornar {{name}} profissional de limpeza?',
    },
  },
  alone: {
    title: 'Ainda não há mais ninguém',
    message: 'Convide o seu profissional pelo número de telemóvel. Pode atribuir-lhe serviços de imediato.',
  },
  invite: {
    cleaner: {
      title: 'Convidar um profissional',
      instead: 'Convidar antes um profissional',
    },
    manager: {
      title: 'Convidar um gestor',
      instead: 'Convidar antes um gestor',
    },
    explanation: 'Enviamos-lhe um link por SMS. Os serviços que lhe atribuir ficam à espera até aderir.',
    phone: 'Número de telemóvel',
    name: 'Nome (opcional)',
    fromFirm: 'Escolher de {{name}}',
    makeDefault: 'Profissional habitual de {{name}}',
    send: 'Enviar convite',
    question: 'Convidar o {{phone}}?',
    warning:
      'Confirme cada dígito. Quem tiver este número pode entrar na sua equipa e ver os códigos de acesso dos seus serviços.',
    confirm: 'Sim, convidar',
    correct: 'Alterar o número',
    sent: 'Convite enviado para o {{phone}}',
  },
  invitation: {
    from: {
      cleaner: '{{name}} enviou-lhe um convite para profissional de limpeza.',
      organiser: '{{name}} enviou-lhe um convite para gestor.',
    },
    join: 'Aderir',
    decline: 'Recusar',
    declineQuestion: 'Recusar o convite de {{name}}?',
    joined: 'Aderiu a {{name}}',
    switchTo: {
      cleaner: 'Aderiu a {{name}}. Mude para limpar nas Definições para ver os seus serviços.',
      organiser: 'Aderiu a {{name}}. Mude para organizar nas Definições para ver as propriedades.',
    },
  },
  managed: {
    title: 'Propriedades a gerir',
    later: 'Poderá atribuir-lhe propriedades depois de as adicionar.',
  },
  member: {
    title: 'Membro da equipa',
    notJoined: 'Convite pendente',
    role: 'Função',
    call: 'Ligar',
    resend: 'Reenviar o convite',
    coming: 'Próximos serviços',
    nothingComing: 'Ainda nenhum. Atribua um a partir da agenda.',
    restOnSchedule: 'Os seguintes estão na agenda.',
    months: 'Limpezas e horas',
    nothingDone: 'Os serviços concluídos são somados aqui, mês a mês.',
  },
  organisations: {
    title: 'As minhas organizações',
    switch: 'Mudar de organização',
    switchFrom: '{{name}}: mudar de organização',
    menu: 'Opções de {{name}}',
    rename: 'Mudar o nome',
    name: 'Nome da organização',
    nameHint: 'Os profissionais veem-no nos convites e nas ofertas.',
    start: 'Criar a minha organização',
    none: 'Ainda não está em nenhuma equipa',
    howToJoin: 'Peça a quem lhe dá trabalho que convide o seu número, {{phone}}.',
  },
  refusals: {
    notInTeam: 'Essa pessoa já não está na equipa. Escolha outra.',
    alreadyMember: 'É o número de {{name}}, que já está na equipa.',
    alreadyInvited: 'Esse número já foi convidado. Pode reenviar o convite a partir da lista da equipa.',
    alreadyJoined: 'Esta pessoa já aderiu.',
    notJoined: 'Só pode passar a proprietário depois de aderir.',
    ownRole: 'Só outro proprietário pode alterar a sua função.',
    tooManyInvitations: 'Pode enviar {{limit}} convites por dia. Tente de novo amanhã.',
  },
};
