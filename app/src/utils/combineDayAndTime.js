/** Returns the calendar day of `dayDate` at the hour and minute of `timeDate`, in the device's timezone. */
export function combineDayAndTime(dayDate, timeDate) {
    return new Date(
        dayDate.getFullYear(),
        dayDate.getMonth(),
        dayDate.getDate(),
        timeDate.getHours(),
        timeDate.getMinutes(),
    );
}
