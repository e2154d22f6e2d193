import { randomUUID } from 'node:crypto';
import { diffIdLists } from '@crewdue/domain/idLists';
import { canEditMeeting, canOpenMeeting, canRespondToMeeting } from '@crewdue/domain/meetings/permissions';
import {
    classifyMeetingResponse,
    compareMeetings,
    listAttendeeIds,
    matchesMeetingFilter,
} from '@crewdue/domain/meetings/rules';
import {
    attendeeResponseSchema,
    meetingCreateSchema,
    meetingListQuerySchema,
    meetingPatchSchema,
} from '@crewdue/domain/meetings/schemas';
import {
    applyMeetingPatch,
    applyMeetingResponse,
    buildMeeting,
    findMeetingPatchError,
} from '@crewdue/domain/meetings/writes';
import { ValidationError } from '@crewdue/server/errors';
import {
    getItem,
    listItems,
    requireActiveMembers,
    requireAllowedOutcome,
    requireCurrentVersion,
    requireUnusedId,
} from './itemRules.js';
import { notifyMembers } from './notificationRoutes.js';
import { slicePage } from './paging.js';

function saveMeeting(database, request, meeting, previousAttendeeIds) {
    const { addedIds } = diffIdLists(previousAttendeeIds, listAttendeeIds(meeting));
    requireActiveMembers(database, 'attendee_ids', addedIds);
    database.meetings.set(meeting.id, meeting);
    notifyMembers(database, request, addedIds, 'meeting_invite', meeting);
    return meeting;
}

function listMeetings({ meetings }, { actor, query }) {
    const matches = listItems(meetings).filter(
        (meeting) => canOpenMeeting(actor, meeting) && matchesMeetingFilter(meeting, query),
    );
    return [200, slicePage(matches.sort(compareMeetings), query)];
}

function createMeeting(database, request) {
    const { actor, body, now } = request;
    requireUnusedId(database.meetings, body.id);
    const meeting = buildMeeting({ ...body, id: body.id ?? randomUUID() }, { organiserId: actor.id, now });
    return [201, saveMeeting(database, request, meeting, [])];
}

function editMeeting(database, request) {
    const { body, now } = request;
    const meeting = getItem(database.meetings, request, canOpenMeeting, canEditMeeting);
    requireCurrentVersion(meeting, body.updated_at);
    const error = findMeetingPatchError(meeting, body, now);
    if (error) {
        requireAllowedOutcome(meeting, error.code);
        throw new ValidationError('The patched meeting is invalid', error.fieldErrors);
    }
    return [200, saveMeeting(database, request, applyMeetingPatch(meeting, body, now), listAttendeeIds(meeting))];
}

function deleteMeeting({ meetings }, request) {
    meetings.set(getItem(meetings, request, canOpenMeeting, canEditMeeting).id, null);
    return [204];
}

function recordResponse({ meetings }, request) {
    const meeting = getItem(meetings, request, canOpenMeeting, canRespondToMeeting);
    requireAllowedOutcome(meeting, classifyMeetingResponse(meeting, request.body));
    meetings.set(meeting.id, applyMeetingResponse(meeting, request.actor.id, request.body.response));
    return [200, meetings.get(meeting.id)];
}

export const MEETING_ROUTES = {
    'GET /meetings': { querySchema: meetingListQuerySchema, handle: listMeetings },
    'POST /meetings': { bodySchema: meetingCreateSchema, handle: createMeeting },
    'GET /meetings/:id': { handle: ({ meetings }, request) => [200, getItem(meetings, request, canOpenMeeting)] },
    'PATCH /meetings/:id': { bodySchema: meetingPatchSchema, handle: editMeeting },
    'DELETE /meetings/:id': { handle: deleteMeeting },
    'POST /meetings/:id/response': { bodySchema: attendeeResponseSchema, handle: recordResponse },
};
