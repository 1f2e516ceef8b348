import { MAX_RATING } from '../../constants/userData';
import { normalizeText } from '../text';
import {
  parseDecimal,
  parseRating,
  parseVintage,
  parseWholeNumber,
} from '../userData/fieldParsers';
import { parseDateCell } from './dateCells';
import { type ExportStatus, SPREADSHEET_LOCALES } from './spreadsheetLocales';

// What spreadsheets write beyond the form's own field parsers.

/** No beer in a cellar is this weak: it is a percentage saved as a fraction. */
const MAX_ABV_FRACTION = 0.25;

const UNIT_PATTERN =
  /^[x×] ?| ?([x×]|(bottle|btl|can|bouteille|canette|botella|lata|ud|pc)s?\.?)$/i;
const ZERO_DECIMALS_PATTERN = /[.,]00?$/;
const TRUE_PATTERN =
  /^(yes|y|true|oui|o|vrai|si|s|verdadero|1|x|[✓✔☑✅♥❤★⭐*]\ufe0f?)$/;
const FALSE_PATTERN = /^(no|n|false|non|faux|falso|0|-|☐)$/;
const TOTAL_PATTERN =
  /^((grand|sub|sous|stock|nombre|numero|quantite|cantidad)[ -]?)?(total[es]?|totaux|totales|sum|somme|suma|average|moyenne|promedio)( (de|des|en|in|la|of|general|bottles|cans|beers|stock|cellar|quantity|bouteilles|bieres|cave|botellas|cervezas|bodega))*[\d :=()]*$/;

const statusesByLabel = new Map(
  Object.values(SPREADSHEET_LOCALES).flatMap(({ statuses }) =>
    Object.entries(statuses).map(([status, label]) => [
      normalizeText(label),
      status as ExportStatus,
    ]),
  ),
);

/** Accepts "6", "6.0", "x6" and "6 bottles". */
export function parseQuantityCell(text: string): number | null {
  return parseWholeNumber(
    text.replace(UNIT_PATTERN, '').replace(ZERO_DECIMALS_PATTERN, ''),
  );
}

/** Accepts a year, also formatted as a number ("2,021"), or a full date. */
export function parseVintageCell(text: string): number | null {
  const yearText = text
    .replace(ZERO_DECIMALS_PATTERN, '')
    .replace(/^([12])[., ](\d{3})$/, '$1$2');
  if (/^\d{4}$/.test(yearText)) return parseVintage(yearText);
  const date =
    parseDateCell(text, 'dayFirst') ?? parseDateCell(text, 'monthFirst');
  return date === null ? null : parseVintage(date.slice(0, 4));
}

export function parseBooleanCell(text: string): boolean | null {
  const word = normalizeText(text);
  if (TRUE_PATTERN.test(word)) return true;
  return FALSE_PATTERN.test(word) ? false : null;
}

export function parseStatusCell(text: string): ExportStatus | null {
  return statusesByLabel.get(normalizeText(text)) ?? null;
}

/** Returns the percentage that a fraction such as 0.065 stands for. */
export function parseAbvFraction(text: string): number | null {
  const fraction = parseDecimal(text);
  return fraction && fraction <= MAX_ABV_FRACTION
    ? Math.round(fraction * 10_000) / 100
    : null;
}

/** True for "8" and "4/10", which are on another scale. */
export function exceedsRatingScale(text: string): boolean {
  const numbers = text.split(/ ?\/ ?/).map(parseDecimal);
  return (
    numbers.length <= 2 &&
    !numbers.includes(null) &&
    numbers.some(value => value !== null && value > MAX_RATING)
  );
}

export function isRatingOnAnyScale(text: string): boolean {
  return parseRating(text) !== null || exceedsRatingScale(text);
}

export function isTotalLabel(name: string): boolean {
  return TOTAL_PATTERN.test(normalizeText(name));
}
