/** Shown in place of a field that has no value. */
export const MISSING_VALUE = '—';

export type Formatters = {
  /** One decimal, without the unit. */
  formatDecimal: (value: number) => string;
  formatInteger: (value: number) => string;
  /** Every digit and no grouping, for a text field. */
  formatEditableNumber: (value: number) => string;
  /** In the device's time zone. */
  formatDate: (timestamp: string) => string;
};

// Intl objects are slow to construct, and every card formats numbers.
const formattersByLocale = new Map<string, Formatters>();

function createFormatters(locale: string): Formatters {
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const integerFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 0,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  return {
    formatDecimal: value => decimalFormat.format(value),
    formatInteger: value => integerFormat.format(value),
    formatEditableNumber: value =>
      value.toLocaleString(locale, {
        maximumFractionDigits: 10,
        useGrouping: false,
      }),
    formatDate: timestamp => dateFormat.format(new Date(timestamp)),
  };
}

export function getFormatters(locale: string): Formatters {
  const formatters = formattersByLocale.get(locale) ?? createFormatters(locale);
  formattersByLocale.set(locale, formatters);
  return formatters;
}
