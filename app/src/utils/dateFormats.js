// Every function accepts a Date or an ISO string, and formats it in the device's timezone.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { formatQuantity } from './textFormats.js';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

/** "17:00" */
export function formatClockTime(date) {
    return format(date, 'HH:mm');
}

/** "Mon 11 Jan", with the year when it is not the year of `now`. */
export function formatCalendarDay(date, now) {
    return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Yesterday", "Today", "Tomorrow" or "Mon 11 Jan". */
function formatRelativeDay(date, now) {
    return RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] ?? formatCalendarDay(date, now);
}

/** "Tomorrow 17:00" */
export function formatDayAndTime(date, now) {
    return `${formatRelativeDay(date, now)} ${formatClockTime(date)}`;
}

/** "Today 10:00–11:00", or "Today 23:00 – Tomorrow 01:00". */
export function formatTimeRange(start, end, now) {
    return isSameDay(start, end)
        ? `${formatDayAndTime(start, now)}–${formatClockTime(end)}`
        : `${formatDayAndTime(start, now)} – ${formatDayAndTime(end, now)}`;
}

/** The time from `date` to `now`, rounded down: "5 min", "3 h" or "2 days"; null under one minute. */
export function formatElapsedTime(date, now) {
    const minuteCount = differenceInMinutes(now, date);
    if (minuteCount >= MINUTES_PER_DAY) {
        return formatQuantity(Math.floor(minuteCount / MINUTES_PER_DAY), 'day');
    }
    if (minuteCount >= MINUTES_PER_HOUR) {
        return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
    }
    return minuteCount >= 1 ? `${minuteCount} min` : null;
}

/** "just now" or "5 min ago". */
export function formatAge(date, now) {
    const elapsedTime = formatElapsedTime(date, now);
    return elapsedTime ? `${elapsedTime} ago` : 'just now';
}
