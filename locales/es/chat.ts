export default {
  subtitle: {
    organiser: 'Tú y tus profesionales',
    cleaner: 'Tú y tus organizadores',
  },
  empty: {
    title: 'Aún no hay conversaciones',
    organiser:
      'Escribe a cualquier persona de tu equipo. Las respuestas a tus solicitudes también llegan aquí.',
    cleaner: 'Escribe a quienes te dan trabajo o responde a una solicitud cerca de ti.',
  },
  start: 'Nuevo chat',
  message: 'Mensaje',
  send: 'Enviar',
  sending: 'Enviando…',
  notSent: 'No enviado',
  noMessages: 'Aún no hay mensajes. Saluda.',
  request: 'Solicitud: {{place}}',
  with: 'Con {{name}}',
  leave: {
    action: 'Salir del chat',
    title: '¿Salir de este chat?',
    team: 'Nadie podrá escribirte aquí hasta que vuelvas a abrirlo. Tus trabajos no cambian.',
    request: 'Nadie podrá volver a escribirte aquí. Si esperas respuesta, se retira tu interés.',
  },
  refusals: {
    left: 'El profesional ha salido de este chat.',
    closed: 'Este chat está cerrado.',
    notJoined: 'Podrás escribirle cuando se haya unido.',
    tooMany: 'Puedes enviar {{limit}} mensajes por minuto. Inténtalo de nuevo en un momento.',
  },
};
