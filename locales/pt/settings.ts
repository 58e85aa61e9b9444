export default {
  subtitle: 'A sua conta e as suas preferências',
  changeName: 'Alterar o seu nome',
  language: 'Idioma',
  notificationsHint: 'SMS, e-mail e horas de silêncio',
  profileHint: 'O que veem os organizadores por perto',
  switchTo: {
    organiser: {
      title: 'Passar a organizar',
      hint: 'Faça a gestão de propriedades e de uma equipa',
    },
    cleaner: {
      title: 'Passar a fazer limpezas',
      hint: 'Veja e faça os seus próprios serviços',
    },
  },
  signOut: {
    action: 'Terminar sessão',
    question: 'Terminar sessão?',
    consequence: 'Vai precisar de um novo código para voltar a entrar.',
  },
  credits: 'Nomes de locais do GeoNames, sob licença CC BY 4.0',
};
