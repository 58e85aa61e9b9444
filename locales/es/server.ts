export default {
  refusals: {
    invalid: 'Falta algún dato del formulario o no es válido. Revísalo e inténtalo de nuevo.',
    unreadable: 'No se ha podido leer la solicitud. Actualiza la app e inténtalo de nuevo.',
    tooLarge: 'Es demasiado para un solo envío. El límite es de {{megabytes}} MB.',
    signedOut: 'Tu sesión ha terminado. Vuelve a iniciar sesión.',
    forbidden: 'No tienes acceso a esto.',
    notFound: 'Esto ya no existe.',
    failed: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
  },
};
