/** Admins get no exception. The server's SQL equivalent is the view `visible_meetings`. */
export function canOpenMeeting(member, meeting) {
    return canEditMeeting(member, meeting) || canRespondToMeeting(member, meeting);
}

/** Covers edits, state changes and deletion. */
export function canEditMeeting(member, meeting) {
    return meeting.organiser_id === member.id;
}

export function canRespondToMeeting(member, meeting) {
    return meeting.attendees.some((attendee) => attendee.member_id === member.id);
}
