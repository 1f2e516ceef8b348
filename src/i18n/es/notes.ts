import type { notes as english } from '../en/notes';

export const notes: typeof english = {
  notes: {
    title: 'Mis notas',
    favorite: 'Favorita',
    stars_one: '{{count}} estrella',
    stars_other: '{{count}} estrellas',
    rating: 'Tu valoración',
    clearRating: 'Borrar la valoración',
    add: 'Añadir una nota',
    edit: 'Editar la nota',
    field: 'Nota',
    placeholder: '¿A qué sabía? ¿La volverías a comprar?',
    length: '{{length, number}} / {{limit, number}}',
    tooLong: 'Usa {{limit, number}} caracteres como máximo',
    save: 'Guardar la nota',
    loadFailed: 'No se pudieron cargar tus notas',
  },
};
