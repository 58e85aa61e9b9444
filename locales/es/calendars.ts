export default {
  add: 'Añadir un calendario',
  empty: {
    title: 'Aún no hay calendarios',
    message:
      'Añade el calendario de Airbnb, Booking.com o Vrbo de esta propiedad y cada salida se convertirá en una limpieza.',
    forManagers:
      'Cuando un propietario añada los calendarios de esta propiedad, cada salida se convertirá en una limpieza.',
  },
  counts: {
    stays_one: '{{count}}\u00A0estancia',
    stays_other: '{{count}}\u00A0estancias',
    blocks_one: '{{count}}\u00A0bloqueo',
    blocks_other: '{{count}}\u00A0bloqueos',
    created_one: '{{count}}\u00A0limpieza creada',
    created_other: '{{count}}\u00A0limpiezas creadas',
    cancelled_one: '{{count}}\u00A0limpieza cancelada',
    cancelled_other: '{{count}}\u00A0limpiezas canceladas',
  },
  month: {
    blocked: 'Bloqueado',
    cleaning: 'Limpieza',
    cleaningAt: 'Limpieza a las {{time}}',
  },
  source: {
    synced: 'Sincronizado {{ago}}',
    lastSynced: 'Última sincronización: {{when}}',
    notSynced: 'Aún sin sincronizar',
    syncNow: 'Sincronizar {{name}} ahora',
    actions: 'Más acciones para {{name}}',
    replace: 'Cambiar el enlace',
    replaceHint: 'Se mantienen las limpiezas de todas las estancias que también estén en el nuevo enlace.',
    connection: 'Abrir la conexión',
    remove: 'Quitar el calendario',
    removeTitle: '¿Quitar {{name}}?',
    removeCancelsNone:
      'No se cancelará ninguna limpieza. Las nuevas reservas de este calendario ya no tendrán limpieza.',
    removeCancels_one: 'Se cancelará {{count}} limpieza futura y se avisará a su profesional.',
    removeCancels_other: 'Se cancelarán {{count}} limpiezas futuras y se avisará a sus profesionales.',
    removed: 'Se ha quitado {{name}}',
    unreadable_one: '{{count}} entrada tiene fechas ilegibles. Corrígela en {{name}}.',
    unreadable_other: '{{count}} entradas tienen fechas ilegibles. Corrígelas en {{name}}.',
  },
  errors: {
    gone: '{{name}} ya no reconoce este enlace. Tus limpiezas se mantienen.',
    denied:
      '{{name}} rechaza este enlace. Copia uno nuevo desde los ajustes del calendario. Tus limpiezas se mantienen.',
    busy: '{{name}} nos ha pedido esperar; lo intentaremos de nuevo en cuanto lo permita. Tus limpiezas se mantienen.',
    down: '{{name}} tiene problemas y seguiremos intentándolo. Tus limpiezas se mantienen.',
    unreachable: 'No se puede conectar con {{name}} y seguiremos intentándolo. Tus limpiezas se mantienen.',
    timedOut:
      '{{name}} ha tardado más de {{seconds}} segundos en responder y seguiremos intentándolo. Tus limpiezas se mantienen.',
    privateAddress:
      'Este enlace lleva ahora a una red privada. Cámbialo por uno público. Tus limpiezas se mantienen.',
    tooManyRedirects:
      'Este enlace redirige más de {{redirects}} veces. Copia uno nuevo. Tus limpiezas se mantienen.',
    tooLarge:
      'Este calendario ya supera los {{megabytes}} MB. Usa un enlace solo para esta propiedad. Tus limpiezas se mantienen.',
    tooManyEvents:
      'Este calendario tiene más de {{events, number}} eventos. Usa un enlace solo para esta propiedad. Tus limpiezas se mantienen.',
    notCalendar:
      '{{name}} ha enviado algo que no es un calendario. Si sigue así, copia un enlace nuevo. Tus limpiezas se mantienen.',
    damaged:
      'No se ha podido leer el calendario de {{name}} y lo intentaremos de nuevo. Tus limpiezas se mantienen.',
    suddenlyEmpty:
      'De repente, {{name}} no muestra reservas, lo que suele ser un fallo suyo. Tus limpiezas se mantienen.',
    keyRefused: '{{name}} ya no acepta tu clave. Introduce una nueva. Tus limpiezas se mantienen.',
    listingGone:
      'Este anuncio ya no está en {{name}}. Vincula otro o quita este calendario. Tus limpiezas se mantienen.',
  },
  entry: {
    kinds: {
      stay: 'Estancia de {{name}}',
      block: 'Bloqueado en {{name}}',
      tentative: 'Solicitud en {{name}}',
      echo: 'Cerrado en {{name}}',
    },
    hints: {
      stay: 'Desactívalo si no se aloja nadie.',
      block: 'Actívalo si te alojas tú o tus amigos.',
      tentative: 'La limpieza se creará en cuanto se confirme.',
      echo: 'Estas noches repiten una estancia de otro calendario.',
    },
    from: 'Desde',
    until: 'Hasta',
    code: 'Reserva {{code}}',
    needsCleaning: 'Necesita limpieza',
    estimated: 'Estimación',
    pet: 'Con mascota',
    baby: 'Con bebé',
    openCleaning: 'Abrir la limpieza',
  },
  questions: {
    sameGuests: {
      title: '¿Los mismos huéspedes u otros nuevos?',
      message:
        'Una estancia de {{name}} abarca ahora el {{day}}, cuando quizá cambien los huéspedes. Ese día hay limpieza hasta que respondas.',
      yes: 'Nuevos',
      no: 'Los mismos',
    },
    hiddenCheckout: {
      title: '¿Salen huéspedes el {{day}}?',
      message:
        '{{name}} muestra cerradas las noches anteriores, pero no si hay huéspedes. Ese día aún no tiene limpieza.',
      yes: 'Añadir limpieza',
      no: 'No sale nadie',
    },
    leftEarly: {
      title: '¿Hace falta limpiar ahora?',
      message:
        'Una estancia de {{name}} se anuló el {{day}}, después de la llegada prevista de los huéspedes.',
      yes: 'Añadir limpieza',
      no: 'No hace falta',
    },
    emptyCalendar: {
      title: '¿Se han cancelado todas estas estancias?',
      message:
        '{{name}} no muestra reservas desde el {{day}}. Compruébalo allí primero: las limpiezas se mantienen hasta que respondas.',
      yes: 'Mantenerlas',
      no: 'Cancelarlas',
    },
    cancelAll: '¿Cancelar todas las limpiezas futuras de {{name}}?',
    settled: 'Gracias, ya está resuelto',
  },
  link: {
    where: '¿Dónde está el anuncio?',
    other: 'Otro',
    label: 'Enlace del calendario',
    hint: 'Se guarda cifrado y tu equipo nunca lo ve.',
    submit: 'Añadir calendario',
    software: 'Conectar un software de gestión',
    softwareHint: 'Hostaway, Beds24 o Smoobu',
    connected: '{{name}} está conectado',
    fromNowOn: 'Lo consultamos cada 30 minutos y las limpiezas siguen a sus reservas.',
    another: 'Añadir otro calendario',
    steps: {
      airbnb: {
        first: 'En Airbnb, abre Calendario y elige el anuncio.',
        second: 'Ve a Disponibilidad, Conectar calendarios y Conectar con otra web.',
        third: 'Copia el enlace del calendario de Airbnb y pégalo abajo.',
      },
      booking: {
        first: 'En la extranet de Booking.com, abre Tarifas y disponibilidad.',
        second: 'Elige Sincronizar calendarios, añade una conexión y pasa a la exportación.',
        third: 'Copia el enlace y pégalo abajo.',
      },
      vrbo: {
        first: 'En Vrbo, elige la propiedad y abre Calendario.',
        second: 'Elige Importar y exportar y luego Exportar calendario.',
        third: 'Copia el enlace y pégalo abajo.',
      },
      other: {
        first: 'Abre los ajustes del calendario de tu web o software de reservas.',
        second: 'Busca Exportar, Sincronizar o iCal.',
        third: 'Copia el enlace, que suele acabar en .ics, y pégalo abajo.',
      },
    },
  },
  refusals: {
    notALink: 'Pega el enlace entero. Empieza por https:// o webcal://.',
    listingPage:
      'Es una página de tu anuncio, no su calendario. Copia el enlace de exportación desde los ajustes del calendario.',
    alreadyAdded: 'Este calendario ya se ha añadido a {{property}}.',
    tooManyCalendars: 'Una propiedad puede tener hasta {{limit}} calendarios. Quita uno primero.',
    hasNoLink: 'Este calendario viene de un software de gestión y no tiene enlace que cambiar.',
    alreadySettled: 'Esta pregunta ya está resuelta.',
    syncedTooOften: 'Puedes sincronizar hasta {{limit}} veces por minuto. Inténtalo de nuevo en un momento.',
    gone: 'No hay nada en este enlace. Comprueba que lo has copiado entero.',
    denied: 'La web rechaza este enlace. Copia uno nuevo desde los ajustes del calendario.',
    busy: 'La web está recibiendo demasiadas peticiones. Inténtalo de nuevo en unos minutos.',
    down: 'La web tiene problemas. Inténtalo de nuevo en unos minutos.',
    unreachable: 'No se puede acceder a este enlace. Comprueba que está bien escrito e inténtalo de nuevo.',
    timedOut:
      'La web ha tardado más de {{seconds}} segundos en responder. Inténtalo de nuevo en unos minutos.',
    privateAddress:
      'Este enlace lleva a una red privada. Usa uno que funcione desde cualquier lugar de internet.',
    tooManyRedirects:
      'Este enlace redirige más de {{redirects}} veces. Copia el enlace de exportación desde los ajustes del calendario.',
    tooLarge: 'Este calendario supera el límite de {{megabytes}} MB. Usa un enlace solo para esta propiedad.',
    tooManyEvents:
      'Este calendario supera el límite de {{events, number}} eventos. Usa un enlace solo para esta propiedad.',
    notCalendar:
      'Este enlace lleva a una página web, no a un calendario. Copia el enlace de exportación desde los ajustes del calendario.',
    damaged:
      'Este calendario ha llegado incompleto o no se puede leer. Inténtalo de nuevo o copia un enlace nuevo.',
  },
};
