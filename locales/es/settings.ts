export default {
  subtitle: {
    organiser: 'Estás organizando',
    cleaner: 'Estás limpiando',
  },
  changeName: 'Cambiar tu nombre',
  language: 'Idioma',
  notificationsHint: 'SMS, correo y horas de silencio',
  profileHint: 'Lo que ven los organizadores cercanos',
  organisation: 'Organización',
  account: 'Cuenta',
  switchTo: {
    organiser: {
      title: 'Pasar a organizar',
      hint: 'Gestiona propiedades y un equipo',
    },
    cleaner: {
      title: 'Pasar a limpiar',
      hint: 'Consulta y haz tus propios trabajos',
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    consequence: 'Necesitarás un código nuevo para volver a entrar.',
  },
  version: 'Stayswept {{version}}',
  credits: 'Nombres de lugares de GeoNames, con licencia CC BY 4.0',
};
