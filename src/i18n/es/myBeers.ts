import type { myBeers as english } from '../en/myBeers';

export const myBeers: typeof english = {
  myBeers: {
    title: 'Mis cervezas',
    open: 'Cervezas favoritas y probadas',
    favorites: {
      title: 'Favoritas',
      emptyTitle: 'Aún no hay favoritas',
      emptyMessage: 'Toca el corazón de una cerveza para guardarla aquí.',
    },
    tasted: {
      title: 'Probadas',
      emptyTitle: 'Aún no has probado ninguna',
      emptyMessage: 'Valora una cerveza o escribe una nota y aparecerá aquí.',
    },
  },
};
