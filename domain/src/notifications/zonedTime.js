const FORMAT_OPTIONS = {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'short',
};

// Constructing a formatter costs far more than using one, and a scan formats thousands of times in a few timezones.
const formattersByTimezone = new Map();

function getFormatter(timezone) {
    // Names are case-insensitive, so lower-case keys bound the size of the cache.
    const key = timezone.toLowerCase();
    if (!formattersByTimezone.has(key)) {
        formattersByTimezone.set(key, new Intl.DateTimeFormat('en-GB', { ...FORMAT_OPTIONS, timeZone: timezone }));
    }
    return formattersByTimezone.get(key);
}

/** Returns whether `text` is an IANA timezone name. */
export function isTimezoneName(text) {
    try {
        getFormatter(text);
        // Newer engines also accept offsets such as +02:00, which PostgreSQL reads with the opposite sign.
        return /^[a-z][\w/+-]*$/i.test(text);
    } catch {
        return false;
    }
}

/** Formats the ISO `timestamp` in the IANA `timezone` and names the zone: "Fri 8 Jan 2027, 14:30 CET". */
export function formatZonedTime(timestamp, timezone) {
    const parts = getFormatter(timezone).formatToParts(new Date(timestamp));
    const { weekday, day, month, year, hour, minute, timeZoneName } = Object.fromEntries(
        parts.map(({ type, value }) => [type, value]),
    );
    return `${weekday} ${day} ${month} ${year}, ${hour}:${minute} ${timeZoneName}`;
}
