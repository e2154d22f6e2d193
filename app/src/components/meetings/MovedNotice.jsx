import { findPreviousLocation } from '@crewdue/domain/locations/meetingLocation';
import { usePhoneRegion } from '../../hooks/useLocations.js';
import { Notice } from '../Notice.jsx';

export function MovedNotice({ meeting, now }) {
    const previousLocation = findPreviousLocation(meeting, usePhoneRegion(), now);
    return (
        previousLocation && (
            <Notice tone="warning" icon="corner-down-right" message={`Moved from ${previousLocation}`} />
        )
    );
}
