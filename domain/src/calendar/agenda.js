import { compareMeetings } from '../meetings/rules.js';
import { formatDayKey, getDayRange, listOverlappedDayKeys } from './days.js';

const IMMINENT_START_MS = 5 * 60 * 1000;

const EMPTY_AGENDA = { meetings: [], tasks: [], meetingCount: 0, taskCount: 0 };

/** Returns the response of `member`, or null for the organiser. */
export function findMemberResponse(meeting, member) {
    return meeting.attendees.find((attendee) => attendee.member_id === member.id)?.response ?? null;
}

/** Returns whether `meeting` is scheduled and has not ended. */
export function isMeetingUpcoming(meeting, now) {
    return meeting.state === 'scheduled' && Date.parse(meeting.end_at) > now.getTime();
}

/** A cancelled or declined meeting stays in the day list, but gives no dot. */
export function isAttendingMeeting(meeting, member) {
    return meeting.state !== 'cancelled' && findMemberResponse(meeting, member) !== 'declined';
}

/**
 * Returns a Map from day key to that day's meetings (by start) and tasks (by due time). The two counts, which the
 * grid shows as dots, exclude cancelled items and declined meetings.
 */
export function buildAgendasByDay({ meetings, tasks }, member) {
    const agendasByDay = new Map();
    function ensureAgenda(dayKey) {
        if (!agendasByDay.has(dayKey)) {
            agendasByDay.set(dayKey, { ...EMPTY_AGENDA, meetings: [], tasks: [] });
        }
        return agendasByDay.get(dayKey);
    }

    for (const meeting of [...meetings].sort(compareMeetings)) {
        for (const agenda of listOverlappedDayKeys(meeting).map(ensureAgenda)) {
            agenda.meetings.push(meeting);
            agenda.meetingCount += Number(isAttendingMeeting(meeting, member));
        }
    }
    for (const task of [...tasks].sort((left, right) => Date.parse(left.due_at) - Date.parse(right.due_at))) {
        const agenda = ensureAgenda(formatDayKey(task.due_at));
        agenda.tasks.push(task);
        agenda.taskCount += Number(task.state !== 'cancelled');
    }
    return agendasByDay;
}

export function getDayAgenda(agendasByDay, date) {
    return agendasByDay.get(formatDayKey(date)) ?? EMPTY_AGENDA;
}

/** Returns the first scheduled meeting that `member` attends and that is under way or starts later today, or null. */
export function findNextMeeting(meetings, member, now) {
    const dayEndAt = getDayRange(now).end_at;
    const candidates = meetings.filter(
        (meeting) =>
            isMeetingUpcoming(meeting, now) && isAttendingMeeting(meeting, member) && meeting.start_at < dayEndAt,
    );
    // A meeting that has begun or is about to takes precedence over a longer one that began earlier.
    const imminentMeetings = candidates
        .sort(compareMeetings)
        .filter((meeting) => Date.parse(meeting.start_at) <= now.getTime() + IMMINENT_START_MS);
    return imminentMeetings.pop() ?? candidates[0] ?? null;
}
