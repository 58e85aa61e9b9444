export default {
  title: 'Código de acceso',
  rule: 'Solo lo ven los propietarios y, el día del trabajo, quien limpia. Cada consulta queda registrada.',
  hidden: 'El código está oculto',
  show: 'Mostrar',
  hide: 'Ocultar',
  change: 'Cambiar',
  add: 'Añadir el código de acceso',
  none: 'Aún no hay código de acceso',
  form: {
    title: 'Nuevo código de acceso',
    hint: 'Si hay varias puertas, escribe por ejemplo «Portal 1234, caja de llaves 5678».',
    saved: 'Código de acceso guardado',
  },
  remove: {
    action: 'Quitar el código',
    title: '¿Quitar el código de acceso?',
    message: 'Quien limpie necesitará otra forma de entrar.',
  },
  log: {
    title: 'Registro de consultas',
    view: 'Vio el código',
    offlineCopy: 'Lo guardó en su teléfono para ese día',
    offlineView: 'Vio el código sin cobertura',
    change: 'Estableció el código',
    removal: 'Quitó el código',
  },
  refusals: {
    notToday: 'El código de acceso solo se muestra el día del trabajo.',
    cancelled: 'Este trabajo se ha cancelado, así que no tiene código de acceso.',
  },
};
