import type { search as english } from '../en/search';

export const search: typeof english = {
  search: {
    facetTypes: {
      style: 'Estilo',
      brewery: 'Cervecería',
      ingredient: 'Ingrediente',
    },
    tryFacet: {
      style: 'Ninguna cerveza se llama así. Prueba con un estilo de arriba.',
      brewery:
        'Ninguna cerveza se llama así. Prueba con una cervecería de arriba.',
      ingredient:
        'Ninguna cerveza se llama así. Prueba con un ingrediente de arriba.',
    },
    didYouMean: 'Quizá buscabas…',
    didYouMeanName: '¿Buscabas {{name}}?',
  },
};
