import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';

import { type CalendarDate, toCalendarDate } from '../calendarDate';
import { normalizeText } from '../text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a cell means in each order, or null if it has none. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = 70;

const MONTH_NAMES = [
  ['january', 'janvier', 'enero'],
  ['february', 'fevrier', 'febrero'],
  ['march', 'mars', 'marzo'],
  ['april', 'avril', 'abril'],
  ['may', 'mai', 'mayo'],
  ['june', 'juin', 'junio'],
  ['july', 'juillet', 'julio'],
  ['august', 'aout', 'agosto'],
  ['september', 'septembre', 'septiembre'],
  ['october', 'octobre', 'octubre'],
  ['november', 'novembre', 'noviembre'],
  ['december', 'decembre', 'diciembre'],
];

// The day is taken as written, so the time and its offset do not matter.
const TIME_PATTERN =
  /(t|,? (at |à |a las )?)\d\d?:\d\d(:\d\d([.,]\d+)?)?( ?[ap]\.? ?m\.?)?( ?(z|utc|gmt))?( ?[+-]\d\d(:?\d\d)?)?$/i;
// "mar." is Tuesday only before a day and a month name. Otherwise it is March.
const WEEKDAY_PATTERN =
  /^(mon|tue|wed|thu|fri|sat|sun|lun|mardi|martes|mer|mie|jeu|jue|ven|vie|sam|sab|dim|dom)[a-z]*[., ]+|^mar[., ]+(?=\d\d? [a-z])/;

// date-fns `parse` would try each of these formats in each language, at about
// a hundred times the cost, so patterns split the text and date-fns checks it.
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const MONTH_YEAR_PATTERN = /^(\d\d?)[-/.](\d{4})$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/. ](\d\d?)[-/. ](\d{4})$/;
// "27-11-30" is left out: with hyphens, the year can be at either end.
const SHORT_YEAR_LAST_PATTERN = /^(\d\d?)[/.](\d\d?)[/.](\d\d)$/;
const EXCEL_SERIAL_PATTERN = /^([3-7]\d{4})([.,]\d+)?$/;
const NAMED_MONTH_PATTERNS = [
  /^(?<day>\d\d?)[-/ ](?<month>[a-z]+)[-/ ](?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]+)[-/ ](?<day>\d\d?)[-/ ](?<year>\d{4}|\d\d)$/,
  /^(?<year>\d{4})[-/ ](?<month>[a-z]+)(?:[-/ ](?<day>\d\d?))?$/,
  /^(?<month>[a-z]+)[-/ ](?<year>\d{4})$/,
  // Excel writes a month as "Nov-27", and a day with no year as "27-Nov".
  /^(?<month>[a-z]+)-(?<year>\d\d)$/,
];

/** With no `dayText` it is the month's last day, and with no month December's. */
function createDate(
  yearText = '',
  monthText = '12',
  dayText?: string,
): CalendarDate | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT ? 2000 : 1900;
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  const monthIndex = Number(monthText) - 1;
  const day = dayText ?? String(getDaysInMonth(new Date(year, monthIndex)));
  return isExists(year, monthIndex, Number(day))
    ? `${year}-${monthText.padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/** Accepts an abbreviation of three letters or more that fits one month. */
function findMonthNumber(word: string): number | null {
  const monthNumbers = MONTH_NAMES.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? [index + 1] : [],
  );
  const [monthNumber = null] = monthNumbers;
  return word.length >= 3 && monthNumbers.length === 1 ? monthNumber : null;
}

function parseNamedMonthDate(text: string): CalendarDate | null {
  const plainText = normalizeText(text)
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th|er|º)/, '$1')
    .replace(/[.,]| (de|del|of)(?= )/g, '');
  for (const pattern of NAMED_MONTH_PATTERNS) {
    const { year, month, day } = pattern.exec(plainText)?.groups ?? {};
    const monthNumber = month ? findMonthNumber(month) : null;
    if (monthNumber) return createDate(year, String(monthNumber), day);
  }
  return null;
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const monthYear = MONTH_YEAR_PATTERN.exec(text);
  if (monthYear) return createDate(monthYear[2], monthYear[1]);

  const serial = EXCEL_SERIAL_PATTERN.exec(text);
  if (serial) {
    const excelEpoch = new Date(1899, 11, 30);
    return toCalendarDate(addDays(excelEpoch, Number(serial[1])));
  }
  return parseNamedMonthDate(text);
}

/** Null unless `text` has the day and the month as numbers before the year. */
export function parseYearLastDate(text: string): DateReadings | null {
  // Most dates in a large file start with their year.
  if (/^\d{3}/.test(text)) return null;
  const dateText = text.replace(TIME_PATTERN, '');
  const match =
    YEAR_LAST_PATTERN.exec(dateText) ?? SHORT_YEAR_LAST_PATTERN.exec(dateText);
  if (!match) return null;
  const [, first, second, year] = match;
  return {
    dayFirst: createDate(year, second, first),
    monthFirst: createDate(year, first, second),
  };
}

/** With no `order`, a date that can be read both ways gives null. */
export function parseDateCell(
  text: string,
  order: DateOrder | null,
): CalendarDate | null {
  const readings = parseYearLastDate(text);
  if (!readings) return parseUnambiguousDate(text.replace(TIME_PATTERN, ''));
  if (order) return readings[order];
  const { dayFirst, monthFirst } = readings;
  const isAmbiguous = dayFirst && monthFirst && dayFirst !== monthFirst;
  return isAmbiguous ? null : (dayFirst ?? monthFirst);
}
