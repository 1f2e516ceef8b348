import type { explore as english } from '../en/explore';

export const explore: typeof english = {
  explore: {
    styles: {
      title: 'Estilos',
      filter: 'Filtrar estilos',
      noMatch: 'Ningún estilo coincide',
      offline: 'Sin conexión – se muestran los estilos guardados',
    },
    breweries: {
      title: 'Cervecerías',
      filter: 'Filtrar cervecerías',
      noMatch: 'Ninguna cervecería coincide',
      offline: 'Sin conexión – se muestran las cervecerías guardadas',
    },
    clearFilter: 'Borrar el filtro',
  },
};
