import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. It has no time zone, and sorts as a plain string. */
export type CalendarDate = string;

/** The day of `date` in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Local midnight. `new Date(calendarDate)` would be midnight in UTC. */
export function toLocalDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function getCurrentCalendarDate(): CalendarDate {
  return toCalendarDate(new Date());
}
