import { replacePhysicalText } from '@crewdue/domain/locations/conflicts';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';
import { useDoubleBooking, useFreeLocations } from '../../hooks/useDoubleBooking.js';
import { useMeetingLocation, usePhoneRegion } from '../../hooks/useLocations.js';
import { useNow } from '../../hooks/useNow.js';
import { formatClockTime, formatTimeRange } from '../../utils/dateFormats.js';
import { ChipRow } from '../Chip.jsx';
import { ActionChip } from '../ChoiceChips.jsx';
import { Notice } from '../Notice.jsx';

const MAX_LISTED_CONFLICT_COUNT = 3;

/** Omits the day of a `range` that lies within the day of `referenceDate`. */
function formatBookingTimes(range, referenceDate, now) {
    const isWithinDay = [range.start_at, Date.parse(range.end_at) - 1].every((date) => isSameDay(date, referenceDate));
    return isWithinDay
        ? `${formatClockTime(range.start_at)}–${formatClockTime(range.end_at)}`
        : formatTimeRange(range.start_at, range.end_at, now);
}

function describeConflicts(physicalText, conflicts, formatTimes) {
    const lines = conflicts
        .slice(0, MAX_LISTED_CONFLICT_COUNT)
        .map((conflict) => (conflict.title ? `${formatTimes(conflict)}: ${conflict.title}` : formatTimes(conflict)));
    if (conflicts.length === 1) {
        return `${physicalText} has another meeting ${lines[0]}`;
    }
    const suffix = conflicts.length > lines.length ? ', starting with' : '';
    return [`${physicalText} has ${conflicts.length} other meetings${suffix}`, ...lines].join('\n');
}

function ConflictNotice({ meetingId, location, parsedLocation, range, check, onResolve }) {
    const now = useNow();
    const phoneRegion = usePhoneRegion();
    const freeLocations = useFreeLocations(parsedLocation.conflictKey, range, meetingId);
    const { conflicts, nextFreeRange } = check;

    function formatTimes(bookingRange) {
        return formatBookingTimes(bookingRange, range.start_at, now);
    }

    return (
        <Notice tone="warning" message={describeConflicts(parsedLocation.physicalText, conflicts, formatTimes)}>
            {(nextFreeRange || freeLocations.length > 0) && (
                <ChipRow style={styles.actions}>
                    {nextFreeRange && (
                        <ActionChip
                            icon="clock"
                            label={`Move to ${formatTimes(nextFreeRange)}`}
                            onPress={() => onResolve(nextFreeRange)}
                        />
                    )}
                    {freeLocations.map((freeLocation) => (
                        <ActionChip
                            key={freeLocation}
                            icon="map-pin"
                            label={`Use ${freeLocation}`}
                            onPress={() =>
                                onResolve({ location: replacePhysicalText(location, freeLocation, phoneRegion) })
                            }
                        />
                    ))}
                </ChipRow>
            )}
        </Notice>
    );
}

/**
 * Warns when `meeting` (`{ id?, location, start_at, end_at }`) shares its location with another one. `onResolve`
 * receives the fields of the chosen remedy. With `showsEveryResult`, a free or unchecked location is reported too.
 */
export function DoubleBookingNotice({ meeting, showsEveryResult = false, onResolve }) {
    const { id: meetingId, location } = meeting;
    const range = { start_at: meeting.start_at, end_at: meeting.end_at };
    const parsedLocation = useMeetingLocation({ location });
    const check = useDoubleBooking(parsedLocation, range, meetingId);

    if (check.status === 'conflict') {
        return <ConflictNotice {...{ meetingId, location, parsedLocation, range, check, onResolve }} />;
    }
    const failureMessage = `Could not check whether ${parsedLocation.physicalText} is free`;
    const noticeProps = {
        free: { tone: 'muted', icon: 'check', message: 'No other meeting here at this time' },
        offline: { tone: 'muted', icon: 'wifi-off', message: `${failureMessage} while offline` },
        error: { tone: 'muted', icon: 'alert-circle', message: failureMessage },
    }[check.status];
    return showsEveryResult && noticeProps ? <Notice {...noticeProps} /> : null;
}

const styles = StyleSheet.create({
    actions: { rowGap: 0 },
});
