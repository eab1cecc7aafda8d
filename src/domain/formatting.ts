import { format } from 'date-fns/format';

export function formatDate(timestamp: string): string {
  return format(new Date(timestamp), 'MMM d, yyyy');
}

/** Formats a count with a noun that has a regular plural, as in "3 outfits". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSignedNumber(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}
