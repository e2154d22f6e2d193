import { replacePhysicalText } from '@crewdue/domain/locations/conflicts';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';
import { useFreeLocations } from '../../hooks/useDoubleBooking.js';
import { usePhoneRegion } from '../../hooks/useLocations.js';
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
    return [`${physicalText} has ${conflicts.length} other meetings${suffix}`, ...lines].join('\n• ');
}

/** Renders useDoubleBooking's `doubleBooking`. `onResolve` receives the meeting fields of the chosen alternative. */
export function DoubleBookingNotice({ doubleBooking, onResolve }) {
    const { meetingId, location, physicalText, conflictKey, range, conflicts, nextFreeRange } = doubleBooking;
    const now = useNow();
    const phoneRegion = usePhoneRegion();
    const freeLocations = useFreeLocations(conflictKey, range, meetingId);

    function formatTimes(bookingRange) {
        return formatBookingTimes(bookingRange, range.start_at, now);
    }

    return (
        <Notice tone="warning" message={describeConflicts(physicalText, conflicts, formatTimes)}>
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

const styles = StyleSheet.create({
    actions: { rowGap: 0 },
});
