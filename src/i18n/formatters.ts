import { type CalendarDate, toLocalDate } from '../domain/calendarDate';
import { memoize } from '../domain/memoize';

/** Shown in place of a field that has no value. */
export const MISSING_VALUE = '—';

export type Formatters = {
  /** One decimal, without the unit. */
  formatDecimal: (value: number) => string;
  formatInteger: (value: number) => string;
  /** Up to two decimals: 4, 3.9, 4.25. */
  formatRating: (value: number) => string;
  /** Every digit and no grouping, for a text field. */
  formatEditableNumber: (value: number) => string;
  /** In the device's time zone. */
  formatDate: (timestamp: string) => string;
  /** As `formatDate`, but omits the year if it is the current one. */
  formatShortDate: (timestamp: string) => string;
  formatCalendarDate: (date: CalendarDate) => string;
  /** As `formatCalendarDate`, but omits the year if it is the current one. */
  formatShortCalendarDate: (date: CalendarDate) => string;
};

function createNumberFormatter(
  locale: string,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): (value: number) => string {
  const format = new Intl.NumberFormat(locale, {
    minimumFractionDigits,
    maximumFractionDigits,
  });
  const scale = 10 ** maximumFractionDigits;
  // Hermes's NumberFormat rounds halves to even on iOS: 6.25 would give 6.2.
  return value => format.format(Math.round(value * scale) / scale);
}

function createFormatters(locale: string): Formatters {
  const dayAndMonth = { month: 'short', day: 'numeric' } as const;
  const formatWithoutYear = new Intl.DateTimeFormat(locale, dayAndMonth);
  const formatWithYear = new Intl.DateTimeFormat(locale, {
    ...dayAndMonth,
    year: 'numeric',
  });

  function formatShort(date: Date): string {
    const isCurrentYear = date.getFullYear() === new Date().getFullYear();
    return (isCurrentYear ? formatWithoutYear : formatWithYear).format(date);
  }

  return {
    formatDecimal: createNumberFormatter(locale, 1, 1),
    formatInteger: createNumberFormatter(locale, 0, 0),
    formatRating: createNumberFormatter(locale, 0, 2),
    formatEditableNumber: value =>
      value.toLocaleString(locale, {
        maximumFractionDigits: 10,
        useGrouping: false,
      }),
    formatDate: timestamp => formatWithYear.format(new Date(timestamp)),
    formatShortDate: timestamp => formatShort(new Date(timestamp)),
    formatCalendarDate: date => formatWithYear.format(toLocalDate(date)),
    formatShortCalendarDate: date => formatShort(toLocalDate(date)),
  };
}

// Intl objects are slow to construct, and every card formats numbers.
export const getFormatters = memoize(createFormatters);
