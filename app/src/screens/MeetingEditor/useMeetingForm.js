import { getDefaultMeetingRange } from '@crewdue/domain/calendar/meetingTimes';
import { isMeetingFinal, listAttendeeIds } from '@crewdue/domain/meetings/rules';
import { meetingCreateSchema } from '@crewdue/domain/meetings/schemas';
import { findMeetingPatchError } from '@crewdue/domain/meetings/writes';
import { parseISO } from 'date-fns/parseISO';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { selectCalendarDay } from '../../stores/calendarStore.js';
import { findSchemaErrors } from '../../utils/findSchemaErrors.js';

function buildInitialValues(meeting, dayKey) {
    const now = new Date();
    const range = meeting ?? getDefaultMeetingRange(dayKey ? parseISO(dayKey) : now, now);
    return {
        title: meeting?.title ?? '',
        start_at: range.start_at,
        end_at: range.end_at,
        location: meeting?.location ?? '',
        attendee_ids: meeting ? listAttendeeIds(meeting) : [],
        notes: meeting?.notes ?? '',
    };
}

function selectMode(meeting, draftState) {
    if (!meeting) {
        return 'create';
    }
    if (isMeetingFinal(meeting)) {
        return 'editNotes';
    }
    return draftState === 'postponed' ? 'postpone' : 'edit';
}

/** Returns useEditorForm's `form`, and the `mode`: 'create', 'edit', 'postpone' or 'editNotes'. */
export function useMeetingForm({ meeting, dayKey, draft: { state: draftState, ...draftValues } = {} }) {
    const { enqueueMeetingCreate, enqueueMeetingEdit } = useWriteActions();
    const mode = selectMode(meeting, draftState);

    function buildPostponement(values) {
        return mode === 'postpone' ? { state: 'postponed', start_at: values.start_at, end_at: values.end_at } : null;
    }

    function findFieldErrors(values) {
        const postponement = buildPostponement(values);
        const patchError = postponement && findMeetingPatchError(meeting, postponement, new Date());
        return { ...patchError?.fieldErrors, ...findSchemaErrors(meetingCreateSchema, values) };
    }

    async function saveValues(values, changedValues) {
        if (meeting) {
            await enqueueMeetingEdit(meeting, { ...changedValues, ...buildPostponement(values) });
        } else {
            await enqueueMeetingCreate(values);
            selectCalendarDay(new Date(values.start_at));
        }
    }

    const form = useEditorForm({
        initialValues: () => buildInitialValues(meeting, dayKey),
        draft: mode === 'editNotes' ? { notes: draftValues.notes ?? meeting.notes ?? '' } : draftValues,
        findFieldErrors,
        saveValues,
    });
    return { form, mode };
}
