import type { myBeers as english } from '../en/myBeers';

export const myBeers: typeof english = {
  myBeers: {
    title: 'Mis cervezas',
    open: 'Abrir Mis cervezas',
    add: 'Añadir una cerveza probada',
    search: 'Busca tus cervezas',
    sort: 'Ordenar tus cervezas',
    mostRecent: 'Más recientes',
    tastedBadge: 'Probada',
    tastedOn: 'Probada el {{date}}',
    rated: 'Valorada con {{rating}} de 5',
    notRated: 'Sin valorar',
    noMatchMessage:
      'Prueba con un nombre, una cervecería, un estilo o una palabra de tus notas.',
    showOtherMatches_one: 'Ver {{count, number}} resultado en Todas',
    showOtherMatches_other: 'Ver {{count, number}} resultados en Todas',
    all: {
      title: 'Todas',
      emptyTitle: 'Aún no hay cervezas',
      emptyMessage:
        'Aquí aparecen las cervezas que guardas, valoras o marcas como favoritas.',
      noMatch: 'Ninguna de tus cervezas coincide',
    },
    tasted: {
      title: 'Probadas',
      emptyTitle: 'Aún no has probado ninguna',
      emptyMessage:
        'Valora una cerveza o bebe una de tu reserva y aparecerá aquí.',
      noMatch: 'Ninguna cerveza probada coincide',
    },
    favorites: {
      title: 'Favoritas',
      emptyTitle: 'Aún no hay favoritas',
      emptyMessage: 'Toca el corazón de una cerveza para guardarla aquí.',
      noMatch: 'Ninguna favorita coincide',
    },
    taste: {
      title: 'Tus gustos',
      breweryCount_one: '{{count, number}} cervecería',
      breweryCount_other: '{{count, number}} cervecerías',
      meanRating: 'valoración media {{rating}}',
    },
    matches: {
      title: 'Tus cervezas',
      showAll: 'Ver las {{total, number}}',
      catalogTitle: 'En el catálogo',
      noOtherMatch: 'Ninguna otra cerveza coincide',
    },
  },
};
