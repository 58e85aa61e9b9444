export default {
  remove: {
    action: 'Quitar del equipo',
    question: '¿Quitar a {{name}}?',
    message:
      'Su acceso termina al instante y los trabajos que no ha empezado quedarán sin profesional. Los propietarios sabrán qué códigos de acceso ha visto.',
    done: '{{name}} ya no está en el equipo',
  },
  withdraw: {
    action: 'Retirar la invitación',
    question: '¿Retirar la invitación a {{name}}?',
    message: 'Los trabajos que le esperaban quedarán sin profesional.',
    done: 'Invitación a {{name}} retirada',
  },
  leave: {
    action: 'Salir',
    question: '¿Salir de {{name}}?',
    message:
      'Los trabajos que no has empezado vuelven al organizador. Para regresar necesitarás otra invitación.',
    done: 'Has salido de {{name}}',
  },
  close: {
    action: 'Cerrar la organización',
    hint: 'Para irte sin cerrarla, haz antes propietario a otro miembro.',
    question: '¿Cerrar {{name}} para siempre?',
    message:
      'Se eliminan todas sus propiedades, limpiezas, informes y fotos, y se avisa al equipo. No se puede deshacer.',
    done: 'Se ha cerrado {{name}}',
  },
  handover: {
    question: '¿Qué pasa con la organización «{{name}}»?',
    why: 'Eres el único propietario de esta organización.',
    to: 'Pasársela a {{name}}',
  },
  account: {
    profile: {
      title: 'Tu perfil se elimina',
      detail: 'Se borran tu nombre, número, correo y foto, y sales de todos los equipos.',
    },
    jobs: {
      title: 'Tus próximos trabajos se devuelven',
      detail: 'Se avisa a sus organizadores de que necesitan un profesional.',
    },
    reports: {
      title: 'Los informes se quedan en su organización',
      detail: 'En ellos apareces como antiguo miembro.',
    },
    action: 'Eliminar mi cuenta',
    question: '¿Eliminar tu cuenta?',
    final: 'No se puede deshacer. Se perderá el trabajo que este teléfono aún no haya enviado.',
    closesToo:
      'Esto elimina también las propiedades de {{names}}, con todos los informes y fotos. No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se ha eliminado',
  },
  refusals: {
    notYoursToRemove: 'Solo un propietario puede quitar a esta persona. Para salir tú, ve a Ajustes.',
    lastOwner: 'Eres el único propietario. Haz antes propietario a otro miembro o cierra la organización.',
    otherOwners: 'Esta organización tiene otros propietarios: puedes salir, pero no cerrarla.',
    undecided: 'Elige primero quién se queda con {{name}}, o cierra la organización.',
  },
};
