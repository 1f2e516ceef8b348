import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings: {
    theme: 'Tema',
    themes: {
      system: 'Sistema',
      light: 'Claro',
      dark: 'Oscuro',
    },
    language: 'Idioma',
    languages: {
      system: 'Sistema',
      en: 'English',
      fr: 'Français',
      es: 'Español',
    },
    saveFailed:
      'No se pudo guardar este ajuste. Durará hasta que cierres la app.',
    storage: 'Almacenamiento',
    clearCache: 'Borrar la caché',
    savedBeers_one:
      '{{count, number}} cerveza listada sin conexión, {{viewedBeerCount, number}} con ficha completa. Tu reserva se conserva.',
    savedBeers_other:
      '{{count, number}} cervezas listadas sin conexión, {{viewedBeerCount, number}} con ficha completa. Tu reserva se conserva.',
    clearTitle: '¿Borrar la caché?',
    clearMessage:
      'Se eliminarán de este teléfono las cervezas y las imágenes guardadas. Tu reserva, tus notas y tus ajustes se conservan.',
    clearConfirm: 'Borrar',
    cacheCleared: 'Caché borrada',
    clearFailed: 'No se pudo borrar la caché. Inténtalo de nuevo.',
    clearBlocked: 'No disponible hasta que se cargue tu reserva.',
  },
  about: {
    title: 'Acerca de',
    privacyTitle: 'No se recopilan datos',
    privacyText:
      'Sin anuncios, cuentas ni rastreo. La app solo se conecta al proveedor del catálogo y a su servidor de imágenes. Tu reserva y tus notas no se envían a ningún sitio ni entran en las copias automáticas del teléfono. Una copia o una hoja de cálculo solo existe donde tú la guardes.',
    dataTitle: 'Datos de las cervezas',
    dataText:
      'Brew Buddy (brewbuddy.dev). Una referencia de estilos y cervecerías, no las existencias de una tienda.',
    sourceTitle: 'Código abierto',
    sourceText:
      'Licencia MIT. Tipografías: Fraunces y Figtree (SIL Open Font License). Iconos: Lucide (licencia ISC).',
    versionTitle: 'Versión',
  },
};
