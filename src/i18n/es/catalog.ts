import type { catalog as english } from '../en/catalog';

export const catalog: typeof english = {
  beer: {
    count_one: '{{count, number}} cerveza',
    count_other: '{{count, number}} cervezas',
    percent: '{{value}}\u00a0%',
    abvValue: '{{value}} vol.',
    ibuValue: '{{value}} IBU',
    temperatureValue: '{{value}}\u00a0°C',
    abv: 'Alcohol',
    ibu: 'IBU',
    srm: 'SRM',
    releaseYear: 'Año',
    brewery: 'Cervecería',
    style: 'Estilo',
    delisted: 'Ya no está en el catálogo',
  },
  catalogError: {
    unavailable: {
      title: 'No se pudieron cargar las cervezas',
      message: 'Comprueba tu conexión e inténtalo de nuevo.',
    },
    timeout: {
      message: 'El catálogo tardó demasiado en responder. Inténtalo de nuevo.',
    },
    serverError: {
      message: 'El catálogo tiene un problema. Inténtalo más tarde.',
    },
    rateLimited: {
      title: 'Demasiadas solicitudes, inténtalo de nuevo en breve',
      message: 'Espera alrededor de un minuto.',
    },
  },
  catalog: {
    search: 'Buscar cervezas',
    offline: 'Sin conexión – se muestran las cervezas guardadas',
    offlineSearch: 'Sin conexión – solo se busca en las cervezas guardadas',
    noMatch: 'Ninguna cerveza coincide',
    noSearchMatch: 'Revisa la ortografía o prueba con un nombre más corto.',
    noFilterMatch: 'Prueba con menos filtros.',
    noBeers: 'El catálogo aún no tiene cervezas aquí.',
    keepBrowsing: 'Seguir explorando',
    clearSearch: 'Borrar la búsqueda',
  },
};
