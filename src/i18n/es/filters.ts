import type { filters as english } from '../en/filters';

export const filters: typeof english = {
  filters: {
    title: 'Ordenar y filtrar',
    activeCount_one: 'Ordenar y filtrar, {{count}} filtro activo',
    activeCount_other: 'Ordenar y filtrar, {{count}} filtros activos',
    reset: 'Restablecer',
    apply: 'Ver cervezas',
    sort: {
      title: 'Ordenar por',
      default: 'Por defecto',
      nameAscending: 'Nombre',
      abvDescending: 'Más fuertes',
      abvAscending: 'Más ligeras',
      releaseYearDescending: 'Más recientes',
    },
    abv: {
      title: 'Graduación',
      low: 'Menos de 4,5\u00a0%',
      medium: '4,5–7\u00a0%',
      high: 'Más de 7\u00a0%',
    },
    ibu: {
      title: 'Amargor',
      low: 'Bajo',
      medium: 'Medio',
      high: 'Alto',
    },
    srm: {
      title: 'Color',
      low: 'Rubia',
      medium: 'Ámbar',
      high: 'Oscura',
    },
  },
};
