import { addDays } from 'date-fns/addDays';

import {
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '../calendarDate';
import { memoize } from '../memoize';
import type { StockEntry } from './stock';

const DRINK_SOON_DAY_COUNT = 30;

const getLastDrinkSoonDate = memoize((currentDate: CalendarDate) =>
  toCalendarDate(addDays(toLocalDate(currentDate), DRINK_SOON_DAY_COUNT)),
);

/** Null for an empty entry, and for a date that is unset or over 30 days away. */
export function getDrinkByStatus(
  { drinkByDate, quantity }: StockEntry,
  currentDate: CalendarDate,
): 'soon' | 'past' | null {
  if (drinkByDate === null || quantity === 0) return null;
  if (drinkByDate < currentDate) return 'past';
  return drinkByDate <= getLastDrinkSoonDate(currentDate) ? 'soon' : null;
}
