// The app must not import this module: on Hermes, @date-fns/tz requires Intl polyfills.
import { tzOffset } from '@date-fns/tz';
import { daysInWeek, millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { getWeekStartIndex } from './weekStart.js';

function getOffsetMs(timezone, timeMs) {
    return tzOffset(timezone, new Date(timeMs)) * millisecondsInMinute;
}

/**
 * Returns the first instant at which the wall clock of `timezone` reads `wallTimeMs` or later. TZDate is unsuitable:
 * it resolves a midnight that occurs twice according to the timezone of the host.
 */
function resolveWallTime(timezone, wallTimeMs) {
    const candidates = [-millisecondsInDay, millisecondsInDay]
        .map((shiftMs) => wallTimeMs - getOffsetMs(timezone, wallTimeMs + shiftMs))
        .filter((timeMs) => timeMs + getOffsetMs(timezone, timeMs) >= wallTimeMs);
    return new Date(Math.min(...candidates));
}

/** Returns `weekCount` calendar weeks of the organisation as `{ start_at, end_at }`, ending with the week of `now`. */
export function listWeekRanges({ timezone, week_start_day: weekStartDay }, weekCount, now) {
    const wallTime = new Date(now.getTime() + getOffsetMs(timezone, now.getTime()));
    const elapsedDayCount = (wallTime.getUTCDay() - getWeekStartIndex(weekStartDay) + daysInWeek) % daysInWeek;
    const currentWeekStartMs = wallTime.setUTCHours(0, 0, 0, 0) - elapsedDayCount * millisecondsInDay;
    const boundaries = Array.from({ length: weekCount + 1 }, (_, index) =>
        resolveWallTime(timezone, currentWeekStartMs + (index + 1 - weekCount) * millisecondsInWeek).toISOString(),
    );
    return boundaries.slice(1).map((endAt, index) => ({ start_at: boundaries[index], end_at: endAt }));
}
