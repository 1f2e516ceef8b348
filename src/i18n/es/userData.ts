import type { userData as english } from '../en/userData';

export const userData: typeof english = {
  userData: {
    failure: {
      failed: 'No se pudo guardar. No se ha cambiado nada.',
      notLoaded:
        'No se pudieron cargar tu reserva o tus notas. No se ha cambiado nada.',
      storageFull:
        'El almacenamiento del teléfono está lleno y no se ha guardado nada. Libera espacio y vuelve a intentarlo.',
      stockLimitReached:
        'Tu reserva ha llegado al límite de {{stockLimit, number}} cervezas. Quita una para añadir otra.',
      stockTooLarge:
        'En tu reserva no cabe más texto. Quita una cerveza o acorta sus datos.',
      noteLimitReached:
        'Mis cervezas ha llegado al límite de {{noteLimit, number}} cervezas probadas, anotadas o favoritas. No se ha cambiado nada. Elimina una de las tuyas, o borra la valoración y la nota de una del catálogo.',
      partlySaved:
        'Solo se guardó una parte del cambio. Vuelve a intentarlo para completarlo.',
    },
    readFailed: 'No se ha cambiado ni perdido nada.',
    newerFormat:
      'Estos datos son de una versión más reciente de Hopshelf. Actualiza la app para abrirlos.',
    unreadable:
      'No se pudieron leer algunos datos. Se conserva una copia en este teléfono.',
  },
};
