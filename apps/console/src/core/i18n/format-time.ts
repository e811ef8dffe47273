import { format } from 'date-fns/format';

/** Formats `time` in the local time zone, as `8 Jan 2027`. */
export function formatDate(time: string | number): string {
  return format(time, 'd MMM yyyy');
}

/** Formats `time` in the local time zone, as `8 Jan, 14:05:09`. */
export function formatDateTime(time: string | number): string {
  return format(time, 'd MMM, HH:mm:ss');
}
