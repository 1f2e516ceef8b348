import type { StockStatus } from '../userData/stock';
import type { Field } from './columnNames';

type ExportLanguage = 'en' | 'fr' | 'es';
export type ExportStatus = StockStatus | 'not_in_stock';

export type SpreadsheetLocale = {
  delimiter: string;
  decimalMark: string;
  headers: Record<Field, string>;
  statuses: Record<ExportStatus, string>;
  favoriteMark: string;
};

/**
 * These words are a file format, not interface text: import must read them in
 * every language and in every later release.
 */
export const SPREADSHEET_LOCALES: Record<ExportLanguage, SpreadsheetLocale> = {
  en: {
    delimiter: ',',
    decimalMark: '.',
    headers: {
      name: 'Beer',
      breweryName: 'Brewery',
      style: 'Style',
      abv: 'ABV',
      ibu: 'IBU',
      vintage: 'Vintage',
      quantity: 'Quantity',
      status: 'Status',
      location: 'Location',
      drinkByDate: 'Drink by',
      lastConsumedDate: 'Last opened',
      rating: 'Rating',
      tastedDate: 'Tasted on',
      isFavorite: 'Favorite',
      comment: 'Notes',
    },
    statuses: {
      on_tap: 'On tap',
      empty: 'Empty',
      not_in_stock: 'Not in stock',
    },
    favoriteMark: 'Yes',
  },
  fr: {
    delimiter: ';',
    decimalMark: ',',
    headers: {
      name: 'Bière',
      breweryName: 'Brasserie',
      style: 'Style',
      abv: 'Alcool',
      ibu: 'IBU',
      vintage: 'Millésime',
      quantity: 'Quantité',
      status: 'Statut',
      location: 'Emplacement',
      drinkByDate: 'À boire avant',
      lastConsumedDate: 'Dernière ouverture',
      rating: 'Ma note',
      tastedDate: 'Dégustée le',
      isFavorite: 'Favori',
      comment: 'Commentaire',
    },
    statuses: {
      on_tap: 'En stock',
      empty: 'Épuisée',
      not_in_stock: 'Hors stock',
    },
    favoriteMark: 'Oui',
  },
  es: {
    delimiter: ';',
    decimalMark: ',',
    headers: {
      name: 'Cerveza',
      breweryName: 'Cervecería',
      style: 'Estilo',
      abv: 'Graduación',
      ibu: 'IBU',
      vintage: 'Añada',
      quantity: 'Cantidad',
      status: 'Estado',
      location: 'Ubicación',
      drinkByDate: 'Consumir antes de',
      lastConsumedDate: 'Última apertura',
      rating: 'Puntuación',
      tastedDate: 'Probada el',
      isFavorite: 'Favorita',
      comment: 'Comentario',
    },
    statuses: {
      on_tap: 'Disponible',
      empty: 'Agotada',
      not_in_stock: 'Fuera del inventario',
    },
    favoriteMark: 'Sí',
  },
};

export function getSpreadsheetLocale(locale: string): SpreadsheetLocale {
  const [language] = locale.split('-');
  return SPREADSHEET_LOCALES[
    language === 'fr' || language === 'es' ? language : 'en'
  ];
}
