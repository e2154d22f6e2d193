import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { computeDurationMs } from '../meetings/rules.js';

const DEFAULT_START_TIME = { hours: 9, minutes: 0 };
const LATEST_START_TIME = { hours: 23, minutes: 30 };

function getDefaultStart(day, now) {
    if (!isSameDay(day, now)) {
        return set(startOfDay(day), DEFAULT_START_TIME);
    }
    const nextHalfHour = roundToNearestMinutes(now.getTime() + 1, { nearestTo: 30, roundingMethod: 'ceil' });
    return isSameDay(nextHalfHour, day) ? nextHalfHour : set(startOfDay(day), LATEST_START_TIME);
}

/** Returns one hour on the local `day`: from the next half hour if that day is today, and from 09:00 otherwise. */
export function getDefaultMeetingRange(day, now) {
    const start = getDefaultStart(day, now);
    return { start_at: start.toISOString(), end_at: addHours(start, 1).toISOString() };
}

/** Returns the range that starts at `startAt` and has the elapsed duration of `range`. */
export function moveRangeStart(range, startAt) {
    return { start_at: startAt, end_at: new Date(Date.parse(startAt) + computeDurationMs(range)).toISOString() };
}
