import dayjs from 'dayjs';

/** "1 band", "2 bands". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Today", "Yesterday", "Fri 8 Jan", or "8 Jan 2026" in another year, in local time. */
export function formatDay(isoDate: string): string {
  const date = dayjs(isoDate);
  const today = dayjs();
  if (date.isSame(today, 'day')) return 'Today';
  if (date.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

export function formatDayAndTime(isoDate: string): string {
  return `${formatDay(isoDate)} at ${dayjs(isoDate).format('HH:mm')}`;
}
