const WEEKDAY_INDEXES = { sunday: 0, monday: 1, saturday: 6 };

/** Returns date-fns's `weekStartsOn` for an organisation's `week_start_day`. */
export function getWeekStartIndex(weekStartDay) {
    return WEEKDAY_INDEXES[weekStartDay];
}
