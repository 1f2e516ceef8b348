import { normalizeText } from '../text';

/**
 * The headers of each field. Of two columns for one field, the one whose
 * header comes first here is imported.
 */
// prettier-ignore
const COLUMN_NAMES = {
  name: [
    'beer name', 'beer', 'beers', 'name of beer', 'nom de la bière', 'bière',
    'bières', 'nombre de la cerveza', 'cerveza', 'cervezas', 'name', 'nom',
    'nombre', 'product', 'produit', 'producto', 'désignation', 'libellé',
    'cuvée',
  ],
  breweryName: [
    'brewery name', 'brewery', 'brewer', 'nom de la brasserie', 'brasserie',
    'brasseur', 'cervecería', 'cervecera', 'producer', 'producteur',
    'productor', 'fabricante', 'brand', 'marque', 'marca',
  ],
  style: [
    'style', 'beer style', 'beer type', 'type de bière', 'estilo',
    'tipo de cerveza', 'type', 'tipo',
  ],
  abv: [
    'abv', 'beer abv', 'alcohol', 'alcohol by volume', 'alc', 'alc vol',
    'strength', 'alcool', 'degré', 'degrés', "degré d'alcool", "taux d'alcool",
    'graduación', 'graduación alcohólica', 'grados',
  ],
  ibu: ['ibu', 'ibus', 'beer ibu', 'bitterness', 'amertume', 'amargor'],
  vintage: [
    'vintage', 'millésime', 'añada', 'year', 'année', 'año', 'bottle date',
  ],
  quantity: [
    'quantity', 'qty', 'quantité', 'qté', 'cantidad', 'cant', 'bottles',
    'number of bottles', 'no. of bottles', 'bottle count', 'bottles left',
    'qty left', 'on hand', 'remaining', 'cans', 'bouteilles',
    'nombre de bouteilles', 'nb de bouteilles', 'nbre de bouteilles',
    'quantité restante', 'canettes', 'botellas', 'número de botellas',
    'nº de botellas', 'latas', 'unidades', 'uds', 'units', 'count', 'stock',
    'in stock', 'en stock', 'existencias', 'nb', 'nbre', 'nombre',
  ],
  status: ['status', 'statut', 'estado'],
  location: [
    'location', 'bin identifier', 'emplacement', 'ubicación', 'where',
    'storage', 'bin', 'shelf', 'lieu', 'rangement', 'lugar', 'dónde',
  ],
  drinkByDate: [
    'best by date iso', 'drink by', 'drink by date', 'drink before',
    'best before', 'best before date', 'best by', 'best by date', 'bbd', 'bbe',
    'use by', 'expiry', 'expiry date', 'expires', 'expiration date',
    'à boire avant', 'à consommer avant', 'ddm', 'dluo',
    'dlc', 'date limite', 'péremption', 'date de péremption',
    'consumir antes de', 'beber antes de',
    'consumo preferente', 'caducidad', 'fecha de caducidad',
  ],
  lastConsumedDate: ['last opened', 'dernière ouverture', 'última apertura'],
  rating: [
    'rating', 'rating score', 'my rating', 'score', 'stars', 'ma note',
    'évaluation', 'étoiles', 'puntuación', 'valoración', 'calificación',
    'estrellas', 'note', 'nota',
  ],
  tastedDate: [
    'tasted', 'tasted on', 'tasted date', 'date tasted', 'last tasted',
    'tasting date', 'dégustée le', 'goûtée le', 'date de dégustation',
    'probada el', 'fecha de cata', 'created at',
  ],
  isFavorite: [
    'favorite', 'favourite', 'favorites', 'favourites', 'fav', 'favori',
    'favoris', 'coup de cœur', 'favorita', 'favorito', 'favoritas',
  ],
  comment: [
    'comment', 'comments', 'tasting notes', 'notes', 'commentaire',
    'commentaires', 'notes de dégustation', 'remarque', 'remarques',
    'comentario', 'comentarios', 'notas', 'notas de cata', 'observaciones',
    'note', 'nota',
  ],
};

export type Field = keyof typeof COLUMN_NAMES;

export const FIELDS = Object.keys(COLUMN_NAMES) as Field[];

// A hint after a header: "(%)", "(bottles)", "(1-5)", "/5" or "(dd/mm/yyyy)".
// Any other, such as "(drunk)", can change the column's meaning.
const HINT_PATTERN =
  /(\((% ?vol\.?|(bottle|bouteille|botella|can)s|[^)]*\b5|[adjmy/.-]+)\)|\/ ?5)$/;
const STOP_WORD_PATTERN = /[ _](of|de|del|la|le)(?![a-z])/g;

/** Ignores case, accents, spaces, punctuation and words such as "of". */
export function toHeaderKey(header: string): string {
  return normalizeText(header)
    .replace(HINT_PATTERN, '')
    .replace(STOP_WORD_PATTERN, '')
    .replace(/[^a-z0-9]/g, '');
}

const headerKeysByField = new Map(
  FIELDS.map(field => [field, COLUMN_NAMES[field].map(toHeaderKey)]),
);
const knownHeaderKeys = new Set([...headerKeysByField.values()].flat());

/** In order of preference. */
export function getHeaderKeys(field: Field): readonly string[] {
  return headerKeysByField.get(field) ?? [];
}

/** A repeated key counts once. */
export function countKnownHeaders(headerKeys: readonly string[]): number {
  return new Set(headerKeys.filter(key => knownHeaderKeys.has(key))).size;
}

export function hasNameHeader(headerKeys: readonly string[]): boolean {
  return headerKeys.some(key => getHeaderKeys('name').includes(key));
}

export type TableFormat =
  'untappdCheckins' | 'untappdList' | 'cellarHq' | 'spreadsheet';

const FORMAT_HEADERS: [TableFormat, string[]][] = [
  ['untappdCheckins', ['beer_name', 'rating_score', 'created_at']],
  ['untappdList', ['beer_name', 'brewery_name', 'beer_type']],
  ['cellarHq', ['beer', 'num_tradeable']],
];

export function detectTableFormat(headers: readonly string[]): TableFormat {
  const headerKeys = headers.map(toHeaderKey);
  const match = FORMAT_HEADERS.find(([, names]) =>
    names.every(name => headerKeys.includes(toHeaderKey(name))),
  );
  return match?.[0] ?? 'spreadsheet';
}
