import { listAttendeeIds } from '@crewdue/domain/meetings/rules';
import { sql } from '../database/sql.js';
import { AlreadyExistsError, ValidationError } from '../errors.js';
import { deriveLocationColumns } from '../locations/columns.js';

const MUTABLE_COLUMNS = sql`
    title, start_at, end_at, previous_start_at, location, previous_location, notes, state, updated_at,
    physical_location, conflict_hash, suggestion_hash`;

function buildMutableValues(meeting) {
    const derived = deriveLocationColumns(meeting.location);
    return sql`
        ${meeting.title}, ${meeting.start_at}, ${meeting.end_at}, ${meeting.previous_start_at}, ${meeting.location},
        ${meeting.previous_location}, ${meeting.notes}, ${meeting.state}, ${meeting.updated_at},
        ${derived.physical_location}, ${derived.conflict_hash}, ${derived.suggestion_hash}`;
}

export async function insertMeetingRow(transaction, organisation, meeting) {
    const { rowCount } = await transaction.query(sql`
        INSERT INTO meetings (id, org_id, organiser_id, ${MUTABLE_COLUMNS})
        VALUES (${meeting.id}, ${organisation.id}, ${meeting.organiser_id}, ${buildMutableValues(meeting)})
        ON CONFLICT (id) DO NOTHING`);
    if (rowCount === 0) {
        throw new AlreadyExistsError(`A meeting with id ${meeting.id} already exists`);
    }
}

/** Adds `memberIds` as pending attendees. Throws unless each is an active member of `organisation`. */
export async function insertAttendees(transaction, organisation, meetingId, memberIds) {
    if (memberIds.length === 0) {
        return;
    }
    const { rows } = await transaction.query(sql`
        INSERT INTO meeting_attendees (meeting_id, member_id)
        SELECT ${meetingId}, id FROM members WHERE id = ANY (${memberIds}) AND org_id = ${organisation.id} AND active
        RETURNING member_id`);
    if (rows.length < memberIds.length) {
        const rejectedIds = memberIds.filter((memberId) => !rows.some((row) => row.member_id === memberId));
        throw new ValidationError(`attendee_ids must be active members of the organisation, received ${rejectedIds}`, {
            attendee_ids: 'member_unavailable',
        });
    }
}

export function buildMeetingUpdate(meeting) {
    return sql`UPDATE meetings SET (${MUTABLE_COLUMNS}) = (${buildMutableValues(meeting)}) WHERE id = ${meeting.id}`;
}

/** Stores the responses of `meeting.attendees` and deletes every other attendee. It inserts none. */
export function buildAttendeesUpdate(meeting) {
    const memberIds = listAttendeeIds(meeting);
    const responses = meeting.attendees.map((attendee) => attendee.response);
    return sql`
        WITH removed AS (
            DELETE FROM meeting_attendees WHERE meeting_id = ${meeting.id} AND member_id <> ALL (${memberIds})
        )
        UPDATE meeting_attendees AS stored SET response = attendee.response
        FROM unnest(${memberIds}::uuid[], ${responses}::text[]) AS attendee (member_id, response)
        WHERE stored.meeting_id = ${meeting.id} AND stored.member_id = attendee.member_id
            AND stored.response <> attendee.response`;
}

export function buildMeetingSoftDelete(meetingId, updatedAt) {
    return sql`UPDATE meetings SET deleted = true, updated_at = ${updatedAt} WHERE id = ${meetingId}`;
}
