import { isMeetingUpcoming } from '../calendar/agenda.js';
import { findLinkRanges } from './links.js';
import { parseLocation } from './parse.js';
import { mentionsRemoteChannel } from './physicalText.js';

function findJoinActionInNotes(notes) {
    const actions = findLinkRanges(notes).map((range) => range.action);
    // Notes often link to an agenda as well, so a host such as zoom.us or meet.example.com takes precedence.
    return actions.find((action) => mentionsRemoteChannel(action.label)) ?? actions[0];
}

/**
 * Returns `parseLocation` of the meeting's location, plus the `fullText` to copy or share. If the location has no link,
 * a link in the notes becomes its Join action.
 */
export function parseMeetingLocation({ location, notes }, phoneRegion) {
    const parsedLocation = { ...parseLocation(location, phoneRegion), fullText: location ?? '' };
    const hasJoinAction = parsedLocation.actions.some((action) => action.type === 'join');
    const joinAction = hasJoinAction ? undefined : findJoinActionInNotes(notes ?? '');
    if (!joinAction) {
        return parsedLocation;
    }
    return {
        ...parsedLocation,
        kind: parsedLocation.physicalText ? 'hybrid' : 'link',
        actions: [joinAction, ...parsedLocation.actions],
        fullText: `${parsedLocation.fullText}\n${joinAction.url}`.trim(),
    };
}

/** Returns the location that the meeting moved from, or null once it has ended or if only the spelling changed. */
export function findPreviousLocation(meeting, phoneRegion, now) {
    if (!meeting.previous_location || !isMeetingUpcoming(meeting, now)) {
        return null;
    }
    const previous = parseLocation(meeting.previous_location, phoneRegion);
    const current = parseLocation(meeting.location, phoneRegion);
    // A room that only gained a link or a number has not moved.
    const keepsRoom = previous.kind === 'physical' && previous.conflictKey === current.conflictKey;
    return keepsRoom || previous.suggestionKey === current.suggestionKey ? null : previous.displayText;
}
