/** 08:00 UTC on Monday 4 March 2030, the day of the meeting fixtures. */
export const MEETING_DAY_MORNING = new Date('2030-03-04T08:00:00Z');

/** Returns openApp's options for a device whose clock starts at `time` and keeps running. */
export function buildClockOptions(time = MEETING_DAY_MORNING) {
    return { beforeLoad: (page) => page.clock.install({ time }) };
}
