import type { notes as english } from '../en/notes';

export const notes: typeof english = {
  notes: {
    favorite: 'Favorita',
    rating: 'Tu valoración',
    ratingValue: '{{rating}} de 5',
    notRated: 'Aún sin valorar',
    decreaseRating: 'Bajar la valoración',
    increaseRating: 'Subir la valoración',
    tastedDate: 'Probada el',
    tastedOn: 'Probada el {{date}}',
    lastConsumedOn: 'Última servida el {{date}}',
    noTastedDate: 'Sin fecha de cata',
    clear: 'Borrar',
    clearRating: 'Borrar la valoración',
    add: 'Añadir una nota',
    field: 'Nota',
    placeholder: '¿A qué sabía? ¿La volverías a comprar?',
    length: '{{length, number}} / {{limit, number}}',
    tooLong: 'Usa {{limit, number}} caracteres como máximo',
    save: 'Guardar la nota',
    loadFailed: 'No se pudieron cargar tus notas',
  },
};
