import { moveRangeStart } from '@crewdue/domain/calendar/meetingTimes';
import { MAX_MEETING_DURATION_MS, computeDurationMs } from '@crewdue/domain/meetings/rules';
import { DateTimeField } from '../../components/forms/DateTimeField.jsx';

export function TimeRangeFields({ form: { control, getValues, setValue } }) {
    function keepDuration(startAt, previousStartAt) {
        const previousRange = { start_at: previousStartAt, end_at: getValues('end_at') };
        const durationMs = computeDurationMs(previousRange);
        // An invalid duration means that the organiser chose the end first, and the new start is meant to fit it.
        if (durationMs > 0 && durationMs <= MAX_MEETING_DURATION_MS) {
            setValue('end_at', moveRangeStart(previousRange, startAt).end_at);
        }
    }

    return (
        <>
            <DateTimeField control={control} name="start_at" label="Start" onChanged={keepDuration} />
            <DateTimeField control={control} name="end_at" label="End" hasPastWarning={false} />
        </>
    );
}
