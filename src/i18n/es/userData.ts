import type { userData as english } from '../en/userData';

export const userData: typeof english = {
  userData: {
    saveFailed: 'No se pudo guardar. No se ha cambiado nada.',
    readFailed: 'No se ha cambiado ni perdido nada.',
    newerFormat:
      'Estos datos son de una versión más reciente de Hopshelf. Actualiza la app para abrirlos.',
    unreadable:
      'No se pudieron leer algunos datos. Se conserva una copia en este teléfono.',
  },
};
