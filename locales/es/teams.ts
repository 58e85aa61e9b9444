export default {
  you: '{{name}} (tú)',
  invited: 'Invitado',
  people_one: '{{count}} persona',
  people_other: '{{count}} personas',
  roles: {
    owner: 'Propietario',
    manager: 'Gestor',
    cleaner: 'Profesional de limpieza',
  },
  sections: {
    owner: 'Propietarios',
    manager: 'Gestores',
    cleaner: 'Profesionales de limpieza',
  },
  rights: {
    owner:
      'Un propietario lo ve y lo cambia todo, incluidos los códigos de acceso y la facturación, y puede quitar a otros propietarios.',
    manager:
      'Un gestor lleva las limpiezas, los profesionales y los suministros de las propiedades que elijas. No ve la facturación ni los enlaces de calendario, y solo ve el código de acceso de sus propios trabajos.',
    cleaner: 'Un profesional solo ve sus trabajos, y el código de acceso ese mismo día.',
  },
  make: {
    owner: {
      action: 'Hacer propietario',
      question: '¿Hacer propietario a {{name}}?',
    },
    manager: {
      action: 'Hacer gestor',
    },
    cleaner: {
      action: 'Hacer profesional de limpieza',
      question: '¿Hacer profesional de limpieza a {{name}}?',
    },
  },
  alone: {
    title: 'De momento solo estás tú',
    message: 'Invita a tu profesional con su número. Puedes darle trabajos enseguida.',
  },
  invite: {
    cleaner: {
      title: 'Invitar a un profesional',
      instead: 'Prefiero invitar a un profesional',
    },
    manager: {
      title: 'Invitar a un gestor',
      instead: 'Prefiero invitar a un gestor',
    },
    explanation: 'Le enviamos un enlace por SMS. Los trabajos que le des esperarán a que se una.',
    phone: 'Número de móvil',
    name: 'Nombre (opcional)',
    fromFirm: 'Elegir de {{name}}',
    makeDefault: 'Profesional habitual de {{name}}',
    send: 'Enviar invitación',
    question: '¿Invitar al {{phone}}?',
    warning:
      'Revisa cada dígito. Quien tenga este número podrá unirse a tu equipo y ver los códigos de acceso de sus trabajos.',
    confirm: 'Sí, invitar',
    correct: 'Cambiar el número',
    sent: 'Invitación enviada al {{phone}}',
  },
  invitation: {
    from: {
      cleaner: '{{name}} te invita a unirte como profesional de limpieza.',
      organiser: '{{name}} te invita a unirte como gestor.',
    },
    join: 'Unirme',
    decline: 'Rechazar',
    declineQuestion: '¿Rechazar la invitación de {{name}}?',
    joined: 'Te has unido a {{name}}',
    switchTo: {
      cleaner: 'Te has unido a {{name}}. Cambia a limpiar en Ajustes para ver tus trabajos.',
      organiser: 'Te has unido a {{name}}. Cambia a organizar en Ajustes para ver sus propiedades.',
    },
  },
  managed: {
    title: 'Propiedades que gestiona',
    later: 'Podrás asignarle propiedades cuando hayas añadido alguna.',
  },
  member: {
    title: 'Miembro del equipo',
    notJoined: 'Invitación pendiente',
    role: 'Rol',
    call: 'Llamar',
    resend: 'Reenviar la invitación',
    coming: 'Próximos trabajos',
    nothingComing: 'Ninguno todavía. Asígnale uno desde la agenda.',
    restOnSchedule: 'Los siguientes están en la agenda.',
    months: 'Limpiezas y horas',
    nothingDone: 'Los trabajos terminados se suman aquí, mes a mes.',
  },
  organisations: {
    title: 'Mis organizaciones',
    switch: 'Cambiar de organización',
    switchFrom: '{{name}}: cambiar de organización',
    menu: 'Opciones de {{name}}',
    rename: 'Cambiar el nombre',
    name: 'Nombre de la organización',
    nameHint: 'Los profesionales lo ven en invitaciones y ofertas.',
    start: 'Crear mi propia organización',
    none: 'Aún no estás en ningún equipo',
    howToJoin: 'Pide a quienes te contratan que inviten a tu número, {{phone}}.',
  },
  refusals: {
    notInTeam: 'Esa persona ya no está en el equipo. Elige a otra.',
    alreadyMember: 'Es el número de {{name}}, que ya está en el equipo.',
    alreadyInvited: 'Ese número ya está invitado. Puedes reenviar la invitación desde la lista del equipo.',
    alreadyJoined: 'Esta persona ya se ha unido.',
    notJoined: 'Podrá ser propietario cuando se haya unido.',
    ownRole: 'Solo otro propietario puede cambiar tu rol.',
    tooManyInvitations: 'Puedes enviar {{limit}} invitaciones al día. Inténtalo mañana.',
  },
};
