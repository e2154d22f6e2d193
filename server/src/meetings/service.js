import { randomUUID } from 'node:crypto';
import { diffIdLists } from '@crewdue/domain/idLists';
import { canEditMeeting, canRespondToMeeting } from '@crewdue/domain/meetings/permissions';
import { classifyMeetingResponse, listAttendeeIds } from '@crewdue/domain/meetings/rules';
import {
    applyMeetingPatch,
    applyMeetingResponse,
    buildMeeting,
    computeMeetingChanges,
    findMeetingFieldErrors,
    findMeetingPatchError,
} from '@crewdue/domain/meetings/writes';
import { computeNextUpdatedAt } from '@crewdue/domain/updatedAt';
import { ConflictError, ForbiddenError, InvalidTransitionError, ValidationError } from '../errors.js';
import {
    notifyMeetingCreated,
    notifyMeetingDeclined,
    notifyMeetingDeleted,
    notifyMeetingEdited,
} from './notifications.js';
import { lockVisibleMeeting } from './queries.js';
import {
    buildAttendeesUpdate,
    buildMeetingSoftDelete,
    buildMeetingUpdate,
    insertAttendees,
    insertMeetingRow,
} from './repository.js';

function assertNoFieldErrors(fieldErrors) {
    if (fieldErrors) {
        throw new ValidationError(`The resulting meeting is invalid: ${JSON.stringify(fieldErrors)}`, fieldErrors);
    }
}

async function lockEditableMeeting(context, meetingId) {
    const meeting = await lockVisibleMeeting(context, meetingId);
    if (!canEditMeeting(context.actor, meeting)) {
        throw new ForbiddenError(`Member ${context.actor.id} is not the organiser of meeting ${meetingId}`);
    }
    return meeting;
}

export async function createMeeting(context, body) {
    const { transaction, actor, now } = context;
    const meeting = buildMeeting({ ...body, id: body.id ?? randomUUID() }, { organiserId: actor.id, now });
    assertNoFieldErrors(findMeetingFieldErrors(meeting));
    await insertMeetingRow(transaction, actor.organisation, meeting);
    await insertAttendees(transaction, actor.organisation, meeting.id, listAttendeeIds(meeting));
    await notifyMeetingCreated(context, meeting);
    return meeting;
}

export async function editMeeting(context, meetingId, patch) {
    const { transaction, actor, now } = context;
    const previousMeeting = await lockEditableMeeting(context, meetingId);
    if (patch.updated_at !== previousMeeting.updated_at) {
        const message = `updated_at is ${patch.updated_at}, but the meeting's is ${previousMeeting.updated_at}`;
        throw new ConflictError(message, previousMeeting);
    }
    const patchError = findMeetingPatchError(previousMeeting, patch, now);
    if (patchError?.code === 'invalid_transition') {
        throw new InvalidTransitionError(`Meeting ${meetingId} is ${previousMeeting.state}, so only notes can change`);
    }
    assertNoFieldErrors(patchError?.fieldErrors);
    const meeting = applyMeetingPatch(previousMeeting, patch, now);
    if (meeting === previousMeeting) {
        return meeting;
    }

    const changes = computeMeetingChanges(previousMeeting, patch);
    const attendeeDiff = diffIdLists(listAttendeeIds(previousMeeting), listAttendeeIds(meeting));
    await insertAttendees(transaction, actor.organisation, meetingId, attendeeDiff.addedIds);
    transaction.enqueueStatement(buildAttendeesUpdate(meeting));
    transaction.enqueueStatement(buildMeetingUpdate(meeting));
    await notifyMeetingEdited(context, {
        previousMeeting,
        meeting,
        attendeeDiff,
        changes,
        requestedState: patch.state,
    });
    return meeting;
}

export async function softDeleteMeeting(context, meetingId) {
    const meeting = await lockEditableMeeting(context, meetingId);
    context.transaction.enqueueStatement(
        buildMeetingSoftDelete(meetingId, computeNextUpdatedAt(meeting.updated_at, context.now)),
    );
    await notifyMeetingDeleted(context, meeting);
}

export async function recordMeetingResponse(context, meetingId, body) {
    const { transaction, actor } = context;
    const previousMeeting = await lockVisibleMeeting(context, meetingId);
    if (!canRespondToMeeting(actor, previousMeeting)) {
        throw new ForbiddenError(`Member ${actor.id} is not an attendee of meeting ${meetingId}`);
    }
    const classification = classifyMeetingResponse(previousMeeting, body);
    if (classification === 'invalid_transition') {
        throw new InvalidTransitionError(`Meeting ${meetingId} is ${previousMeeting.state}, so it takes no response`);
    }
    if (classification === 'conflict') {
        const message = `start_at is ${body.start_at}, but the meeting starts at ${previousMeeting.start_at}`;
        throw new ConflictError(message, previousMeeting);
    }
    const meeting = applyMeetingResponse(previousMeeting, actor.id, body.response);
    if (meeting === previousMeeting) {
        return meeting;
    }

    transaction.enqueueStatement(buildAttendeesUpdate(meeting));
    if (body.response === 'declined') {
        await notifyMeetingDeclined(context, meeting);
    }
    return meeting;
}
