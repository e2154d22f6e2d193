import assert from 'node:assert/strict';
import { meetingPageSchema, meetingSchema } from '@crewdue/domain/meetings/responses';
import { buildTimeRange, createMeeting, sendMeetingPatch, sendMeetingResponse } from '../support/meetingFixtures.js';
import { expectBody, expectError } from './contractAssertions.js';

export const MEETING_CASES = {
    async 'an attendee is invited, and lists the meeting by overlap'({ server, callApi, member, colleague }) {
        const meeting = await createMeeting(server, member, { attendee_ids: [colleague.id], location: 'Room 4' });
        const listMeetings = async (query) =>
            expectBody(await callApi(colleague, 'GET', '/meetings', { query }), 200, meetingPageSchema).items;

        assert.deepEqual(await listMeetings({ overlap_from: meeting.start_at }), [meeting]);
        assert.deepEqual(await listMeetings({ overlap_from: meeting.end_at }), []);
        const { items } = (await callApi(colleague, 'GET', '/notifications')).body;
        assert.deepEqual(
            items.map((item) => [item.kind, item.target_type, item.target_id]),
            [['meeting_invite', 'meeting', meeting.id]],
        );
    },

    async 'a response keeps updated_at, and conflicts once the meeting has moved'({ server, member, colleague }) {
        const meeting = await createMeeting(server, member, { attendee_ids: [colleague.id] });
        const acceptMeeting = (actor) =>
            sendMeetingResponse(server, actor, meeting, 'accepted', { start_at: meeting.start_at });
        const postponeMeeting = (fields) =>
            sendMeetingPatch(server, member, meeting, { state: 'postponed', ...fields });

        expectError(await acceptMeeting(member), 403, 'forbidden');
        assert.deepEqual(expectBody(await acceptMeeting(colleague), 200, meetingSchema), {
            ...meeting,
            attendees: [{ member_id: colleague.id, response: 'accepted' }],
        });
        expectError(await postponeMeeting(), 400, 'validation_failed', {
            field_errors: { start_at: 'new_times_required', end_at: 'new_times_required' },
        });

        const movedMeeting = expectBody(await postponeMeeting(buildTimeRange(14)), 200, meetingSchema);
        assert.deepEqual([movedMeeting.state, movedMeeting.attendees[0].response], ['scheduled', 'pending']);
        expectError(await acceptMeeting(colleague), 409, 'conflict', { current_item: movedMeeting });
        expectError(await postponeMeeting(buildTimeRange(16)), 409, 'conflict', { current_item: movedMeeting });
    },

    async 'a cancelled meeting is final, and only its organiser deletes it'({ server, callApi, member, colleague }) {
        const meeting = await createMeeting(server, member, { attendee_ids: [colleague.id] });
        const path = `/meetings/${meeting.id}`;
        const { body: cancelledMeeting } = await sendMeetingPatch(server, member, meeting, { state: 'cancelled' });

        assert.deepEqual(expectBody(await callApi(colleague, 'GET', path), 200, meetingSchema), cancelledMeeting);
        expectError(
            await sendMeetingPatch(server, member, cancelledMeeting, { title: 'New' }),
            400,
            'invalid_transition',
        );
        expectError(await sendMeetingResponse(server, colleague, meeting, 'declined'), 400, 'invalid_transition');
        expectError(await callApi(colleague, 'DELETE', path), 403, 'forbidden');
        expectBody(await callApi(member, 'DELETE', path), 204);
        expectError(await callApi(member, 'GET', path), 404, 'not_found');
    },
};
