export default {
  remove: {
    action: 'Remover da equipa',
    question: 'Remover {{name}}?',
    message:
      'O acesso termina de imediato e os serviços não iniciados ficam sem profissional. Os proprietários ficam a saber que códigos de acesso viu.',
    done: '{{name}} já não está na equipa',
  },
  withdraw: {
    action: 'Retirar o convite',
    question: 'Retirar o convite a {{name}}?',
    message: 'Os serviços que estavam à espera ficam sem profissional.',
    done: 'Convite a {{name}} retirado',
  },
  leave: {
    action: 'Sair',
    question: 'Sair de {{name}}?',
    message: 'Os serviços que não iniciou voltam ao organizador. Para regressar, precisa de um novo convite.',
    done: 'Saiu de {{name}}',
  },
  close: {
    action: 'Encerrar a organização',
    hint: 'Para sair sem a encerrar, torne primeiro outro membro proprietário.',
    question: 'Encerrar {{name}} definitivamente?',
    message:
      'Todas as propriedades, limpezas, relatórios e fotos são eliminados e a equipa é avisada. Não é possível desfazer.',
    done: 'A organização {{name}} foi encerrada',
  },
  handover: {
    question: 'O que acontece à organização «{{name}}»?',
    why: 'É o único proprietário desta organização.',
    to: 'Entregá-la a {{name}}',
  },
  account: {
    profile: {
      title: 'O seu perfil é eliminado',
      detail: 'O seu nome, número, e-mail e foto são apagados e sai de todas as equipas.',
    },
    jobs: {
      title: 'Os seus próximos serviços são devolvidos',
      detail: 'Os organizadores são avisados de que precisam de um profissional.',
    },
    reports: {
      title: 'Os relatórios ficam na organização',
      detail: 'Neles passa a aparecer como antigo membro.',
    },
    action: 'Eliminar a minha conta',
    question: 'Eliminar a sua conta?',
    final: 'Não é possível desfazer. O trabalho que este telemóvel ainda não enviou perde-se.',
    closesToo:
      'Isto elimina também as propriedades de {{names}}, com todos os relatórios e fotos. Não é possível desfazer.',
    confirm: 'Eliminar definitivamente',
    done: 'A sua conta foi eliminada',
  },
  refusals: {
    notYoursToRemove: 'Só um proprietário pode remover esta pessoa. Para sair, vá às Definições.',
    lastOwner: 'É o único proprietário. Torne primeiro outro membro proprietário ou encerre a organização.',
    otherOwners: 'Esta organização tem outros proprietários: pode sair, mas não encerrá-la.',
    undecided: 'Escolha primeiro quem fica com {{name}}, ou encerre a organização.',
  },
};
