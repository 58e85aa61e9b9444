export default {
  subtitle: 'Tu cuenta y tus preferencias',
  changeName: 'Cambiar tu nombre',
  language: 'Idioma',
  notificationsHint: 'SMS, correo y horas de silencio',
  profileHint: 'Lo que ven los organizadores cercanos',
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
  credits: 'Nombres de lugares de GeoNames, con licencia CC BY 4.0',
};
