// Days are those of the runtime's timezone, which on a phone is the device's.
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getWeekStartIndex } from '../progress/weekStart.js';

/** Returns the local day of `date` as `yyyy-MM-dd`. */
export function formatDayKey(date) {
    return formatISO(date, { representation: 'date' });
}

/** Returns the half-open range of the local days from `firstDate` to `lastDate`. A day lasts 23 to 25 hours. */
export function getDayRange(firstDate, lastDate = firstDate) {
    return {
        start_at: startOfDay(firstDate).toISOString(),
        end_at: startOfDay(addDays(startOfDay(lastDate), 1)).toISOString(),
    };
}

/** Returns the start of each day in the whole weeks that cover the month of `date`. */
export function listMonthGridDays(date, weekStartDay) {
    const options = { weekStartsOn: getWeekStartIndex(weekStartDay) };
    return eachDayOfInterval({
        start: startOfWeek(startOfMonth(date), options),
        end: endOfWeek(endOfMonth(date), options),
    });
}

/** Returns the key of each local day that `range` overlaps. A range that ends at midnight excludes the next day. */
export function listOverlappedDayKeys(range) {
    return eachDayOfInterval({ start: range.start_at, end: Date.parse(range.end_at) - 1 }).map(formatDayKey);
}
