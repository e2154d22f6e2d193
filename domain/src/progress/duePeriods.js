import { add } from 'date-fns/add';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getWeekStartIndex } from './weekStart.js';

const DUE_PERIODS = {
    week: { getStart: startOfWeek, duration: { weeks: 1 } },
    month: { getStart: startOfMonth, duration: { months: 1 } },
    quarter: { getStart: startOfQuarter, duration: { months: 3 } },
};

/**
 * Returns the task filter for `duePeriod` (any, week, month or quarter). Periods follow the local timezone, in which
 * due times are displayed.
 */
export function buildDuePeriodFilter(duePeriod, weekStartDay, now) {
    if (duePeriod === 'any') {
        return {};
    }
    const { getStart, duration } = DUE_PERIODS[duePeriod];
    const options = { weekStartsOn: getWeekStartIndex(weekStartDay) };
    const start = getStart(now, options);
    // The start is 01:00 when daylight saving time skips its midnight, so the end is normalised again.
    const end = getStart(add(start, duration), options);
    return { due_from: start.toISOString(), due_to: end.toISOString() };
}
