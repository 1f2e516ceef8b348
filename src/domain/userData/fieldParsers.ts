import { MAX_ABV, MAX_IBU } from '../../constants/catalog';
import {
  MAX_CUSTOM_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_RATING,
  MIN_REFILL_QUANTITY,
} from '../../constants/userData';
import { collapseWhitespace } from '../text';

// The form and import share these. Each parser takes the result of
// `cleanFieldText`, and returns null for text that is empty or invalid.

const MIN_VINTAGE = 1800;
const MAX_VINTAGE = 2100;

/** In code points, so that an emoji counts once. */
export const MAX_FIELD_LENGTHS = {
  name: MAX_NAME_LENGTH,
  breweryName: MAX_CUSTOM_TEXT_LENGTH,
  style: MAX_CUSTOM_TEXT_LENGTH,
  location: MAX_CUSTOM_TEXT_LENGTH,
};

export type LimitedTextField = keyof typeof MAX_FIELD_LENGTHS;

/** Removes the zero-width spaces that pasted text carries, and extra spaces. */
export function cleanFieldText(text: string): string {
  return collapseWhitespace(text.replace(/[\u200b\u2060\ufeff]/g, ''));
}

export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}

/** Text over `maxLength` code points is cut to that length, with an ellipsis. */
export function truncateCodePoints(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const codePoints = Array.from(text.slice(0, 2 * maxLength));
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Accepts a decimal point or a decimal comma, but no sign or exponent. */
export function parseDecimal(text: string): number | null {
  return /^(\d+([.,]\d*)?|[.,]\d+)$/.test(text)
    ? Number(text.replace(',', '.'))
    : null;
}

export function parseWholeNumber(text: string): number | null {
  return /^\d+$/.test(text) ? Number(text) : null;
}

function limitToRange(
  value: number | null,
  minValue: number,
  maxValue: number,
): number | null {
  return value !== null && value >= minValue && value <= maxValue
    ? value
    : null;
}

export function parseAbv(text: string): number | null {
  const numberText = text.replace(/ ?[%°º]? ?(abv|vol\.?|alc\.?)?$/i, '');
  return limitToRange(parseDecimal(numberText), 0, MAX_ABV);
}

export function parseIbu(text: string): number | null {
  // "1,000" is one or one thousand, depending on the language.
  if (/[.,]\d{3}/.test(text)) return null;
  return limitToRange(parseDecimal(text.replace(/ ?ibus?$/i, '')), 0, MAX_IBU);
}

/** The quantity of a refill or a new entry, which is never 0. */
export function parseQuantity(text: string): number | null {
  const quantity = parseWholeNumber(text.trim());
  return limitToRange(quantity, MIN_REFILL_QUANTITY, MAX_QUANTITY);
}

export function parseVintage(text: string): number | null {
  return limitToRange(parseWholeNumber(text), MIN_VINTAGE, MAX_VINTAGE);
}

/** Accepts "4,25", "4/5", "4 stars" and "★★★★☆". Zero is no rating. */
export function parseRating(text: string): number | null {
  const starText = text.replace(/[☆\ufe0f ]/g, '');
  const rating = /^[★⭐*]+$/.test(starText)
    ? starText.length
    : parseDecimal(
        text.replace(/ ?(\/ ?5|[★⭐*]|stars?|étoiles?|estrellas?)$/i, ''),
      );
  return rating === 0 ? null : limitToRange(rating, 0, MAX_RATING);
}
