import { addBusinessDays, addMinutes, min, roundToNearestMinutes, set, startOfDay, subDays, subHours } from 'date-fns';

const VIDEO_LINK = 'https://meet.example.com/ngt-ops-weekly';
const TEAMS_NOTES = 'Join: https://teams.example.com/l/meetup-join/contract-review';
const DIAL_IN = '+44 20 7946 0958,,4321#';
const RIVERSIDE_SITE = 'Riverside House, 14 Wharf Road, Leeds LS10 1PS';

// [organiser, title, working days from today, start, minutes, location, attendees, further fields]
// Three organisers use each of Room 4, Room 7 and the Boardroom, which makes them shared locations.
const MEETING_ROWS = [
    ['maya', 'Operations review', -10, '09:30', 60, 'Boardroom', 'daniel priya leo hannah'],
    ['daniel', 'Riverside kick-off', -9, '14:00', 90, 'Room 7', 'maya tomas grace'],
    ['hannah', 'Month-end close', -7, '10:00', 60, 'Room 7', 'maya priya'],
    ['priya', 'Renewals pipeline', -6, '11:00', 45, 'Boardroom', 'maya hannah'],
    ['maya', 'Operations review', -5, '09:30', 60, `Room 4 / ${VIDEO_LINK}`, 'daniel priya leo hannah'],
    ['leo', 'Racking layout', -3, '15:00', 60, 'Room 7', 'maya tomas'],
    ['priya', 'Coffee with Harbour Dental', -2, '08:30', 45, 'Café Müller, 3 Park Row', 'maya'],
    ['daniel', 'Snagging walk-round', -1, '13:00', 120, RIVERSIDE_SITE, 'tomas grace'],
    ['daniel', 'Riverside progress meeting', 1, '10:00', 60, 'Room 4', 'maya tomas grace'],
    // Double-books Room 4 with the previous meeting.
    ['priya', 'Renewal pricing', 1, '10:30', 60, 'Room 4', 'hannah', { notes: 'Bring last year’s call-out costs.' }],
    ['leo', 'Call with the haulier', 1, '14:00', 30, DIAL_IN, 'maya daniel'],
    ['hannah', 'Budget check-in', 2, '11:00', 45, 'Room 4', 'maya daniel priya', { movedTo: 'Room 7' }],
    ['maya', 'Dentist', 2, '16:00', 45, null, ''],
    ['grace', 'Boiler controls training', 3, '09:00', 120, 'meet.example.com/boiler-training', 'tomas daniel'],
    ['leo', 'Supplier visit', 3, '14:00', 60, 'Unit 6, Cross Green Way, Leeds LS9 0SE', 'maya', { isCancelled: true }],
    ['daniel', 'Toolbox talk', 2, '08:00', 30, 'Boardroom', 'maya tomas grace leo', { postponedDayCount: 2 }],
    ['maya', 'Operations review', 5, '09:30', 60, `Room 4 / ${VIDEO_LINK}`, 'leo daniel priya', { decliner: 'leo' }],
    ['priya', 'Contract review', 6, '15:00', 60, 'Microsoft Teams Meeting', 'maya hannah', { notes: TEAMS_NOTES }],
    ['tomas', 'Overnight power shutdown', 7, '22:00', 240, RIVERSIDE_SITE, 'daniel grace'],
    ['daniel', 'Riverside handover', 10, '11:00', 90, RIVERSIDE_SITE, 'maya priya tomas'],
    ['maya', 'Team lunch', 12, '12:30', 90, 'TBD', 'daniel priya tomas grace leo hannah'],
];

function listMeetingPlans(now) {
    const plans = MEETING_ROWS.map(([organiser, title, dayOffset, time, minutes, location, attendees, fields]) => {
        const [startHours, startMinutes] = time.split(':').map(Number);
        const start = set(addBusinessDays(startOfDay(now), dayOffset), { hours: startHours, minutes: startMinutes });
        return {
            organiser,
            title,
            start,
            minutes,
            location,
            attendees: attendees.split(' ').filter(Boolean),
            ...fields,
        };
    });
    // Starts soon at any time of day, so that Home shows its "Next meeting" card.
    const upcomingPlan = {
        organiser: 'maya',
        title: 'Crew catch-up',
        start: roundToNearestMinutes(addMinutes(now, 30), { nearestTo: 30 }),
        minutes: 45,
        location: `Boardroom / ${VIDEO_LINK}`,
        attendees: ['daniel', 'priya', 'grace', 'leo', 'tomas'],
        notes: 'Riverside snags\nOn-call rota\nWarehouse move dates',
    };
    return [...plans, upcomingPlan];
}

function buildTimeRange(start, minutes) {
    return { start_at: start.toISOString(), end_at: addMinutes(start, minutes).toISOString() };
}

/** Returns the organiser's later edit of a planned meeting, or null. */
function buildFollowUpPatch({ start, minutes, movedTo, isCancelled, postponedDayCount }, now) {
    if (start < now || isCancelled) {
        return { state: isCancelled ? 'cancelled' : 'held' };
    }
    if (postponedDayCount) {
        return { state: 'postponed', ...buildTimeRange(addBusinessDays(start, postponedDayCount), minutes) };
    }
    return movedTo ? { location: movedTo } : null;
}

/** Creates the demo meetings through the API. `sendRequest(member, method, path, body, at)` sets its clock to `at`. */
export async function seedDemoMeetings({ members, now, sendRequest }) {
    for (const plan of listMeetingPlans(now)) {
        const { title, start, minutes, location, notes, attendees } = plan;
        const organiser = members[plan.organiser];
        const createdAt = subDays(min([start, now]), 2);
        const attendeeIds = attendees.map((username) => members[username].id);
        const fields = { title, location, notes, attendee_ids: attendeeIds, ...buildTimeRange(start, minutes) };
        const meeting = await sendRequest(organiser, 'POST', '/meetings', fields, createdAt);

        // The last attendee's response stays pending.
        for (const username of attendees.slice(0, -1)) {
            const response = username === plan.decliner ? 'declined' : 'accepted';
            await sendRequest(members[username], 'POST', `/meetings/${meeting.id}/response`, { response }, createdAt);
        }

        const patch = buildFollowUpPatch(plan, now);
        if (patch) {
            const body = { ...patch, updated_at: meeting.updated_at };
            await sendRequest(
                organiser,
                'PATCH',
                `/meetings/${meeting.id}`,
                body,
                min([meeting.end_at, subHours(now, 3)]),
            );
        }
    }
}
