import moment from 'moment';

/** A local calendar day as "2027-03-10". These sort and compare as text. */
export type CalendarDay = string;

/** Milliseconds since the epoch. */
export type Instant = number;

const ISO_DAY = 'YYYY-MM-DD';

export function dayOf(instant: Instant | Date): CalendarDay {
  return moment(instant).format(ISO_DAY);
}

export function addDays(day: CalendarDay, days: number): CalendarDay {
  return moment.utc(day, ISO_DAY).add(days, 'days').format(ISO_DAY);
}

/** Noon, because some zones skip midnight when the clocks change. */
export function noonOf(day: CalendarDay): Date {
  return moment(day, ISO_DAY).hour(12).toDate();
}

export function formatDay(day: CalendarDay): string {
  return moment.utc(day, ISO_DAY).format('MMM D, YYYY');
}

export function formatInstant(instant: Instant): string {
  return moment(instant).format('MMM D, YYYY, h:mm A');
}
