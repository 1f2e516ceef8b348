import type { CalendarDate } from '../calendarDate';
import type { Field } from './columnNames';
import { type Column, type Columns, getColumnCells } from './columns';
import { type DateOrder, parseYearLastDate } from './dateCells';
import type { Table } from './table';

const DATE_FIELDS = [
  'drinkByDate',
  'tastedDate',
  'lastConsumedDate',
] as const satisfies Field[];

export type DateField = (typeof DATE_FIELDS)[number];

/** A cell that can be read both ways, and the date that each order gives. */
export type DateQuestion = {
  column: string;
  value: string;
  dates: Record<DateOrder, CalendarDate>;
};

export type DateOrders = {
  /** The order of each column whose own values determine one. */
  inferredOrders: Partial<Record<DateField, DateOrder>>;
  /** Its one answer applies to all of the other columns. */
  dateQuestion: DateQuestion | null;
};

function inspectColumn(
  table: Table,
  { index, header }: Column,
): { orders: DateOrder[]; question: DateQuestion | null } {
  const orders = new Set<DateOrder>();
  let question: DateQuestion | null = null;
  for (const { value } of getColumnCells(table, index)) {
    const { dayFirst, monthFirst } = parseYearLastDate(value) ?? {};
    if (dayFirst && !monthFirst) orders.add('dayFirst');
    if (monthFirst && !dayFirst) orders.add('monthFirst');
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      question ??= { column: header, value, dates: { dayFirst, monthFirst } };
    }
  }
  return { orders: [...orders], question };
}

export function findDateOrders(table: Table, columns: Columns): DateOrders {
  const result: DateOrders = { inferredOrders: {}, dateQuestion: null };
  for (const field of DATE_FIELDS) {
    const column = columns[field];
    if (!column) continue;
    const { orders, question } = inspectColumn(table, column);
    // Values in both orders determine neither.
    if (orders.length === 1) result.inferredOrders[field] = orders[0];
    else result.dateQuestion ??= question;
  }
  return result;
}

/** The order in which `locale` writes a numeric date. */
export function getLocaleDateOrder(locale: string): DateOrder {
  const text = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22));
  return text.indexOf('22') < text.indexOf('11') ? 'dayFirst' : 'monthFirst';
}
