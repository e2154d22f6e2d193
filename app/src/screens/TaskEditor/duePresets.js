import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { combineDayAndTime } from '../../utils/combineDayAndTime.js';

const WORKDAY_START = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };
const WORKDAY_END = { ...WORKDAY_START, hours: 17 };
const DAY_END = { ...WORKDAY_START, hours: 23, minutes: 59 };

export const DUE_PRESETS = [
    { label: 'Today', dayOffset: 0 },
    { label: 'Tomorrow', dayOffset: 1 },
    { label: 'Next week', dayOffset: 7 },
];

export function getDefaultStartDate(now) {
    return set(now, WORKDAY_START);
}

export function getDefaultDueDate(now) {
    return set(addDays(now, 1), WORKDAY_END);
}

/** Moves `dueDate` to `dayOffset` days from `now`. It keeps its time of day, or takes 23:59 if that time has passed. */
export function applyDuePreset(dueDate, dayOffset, now) {
    const movedDate = combineDayAndTime(addDays(now, dayOffset), dueDate);
    return movedDate > now ? movedDate : set(now, DAY_END);
}
