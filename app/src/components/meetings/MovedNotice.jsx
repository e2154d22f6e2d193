import { findPreviousLocation } from '@crewdue/domain/locations/meetingLocation';
import { Notice } from '../Notice.jsx';

export function MovedNotice({ meeting, now }) {
    const previousLocation = findPreviousLocation(meeting, now);
    return (
        previousLocation && (
            <Notice tone="warning" icon="corner-down-right" message={`Moved from ${previousLocation}`} />
        )
    );
}
