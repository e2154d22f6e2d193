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

/** A new spelling is no move, and neither is a change to the link, number or passcode beside the same room. */
export function hasLocationMoved(previousLocation, location) {
    const previous = parseLocation(previousLocation, null);
    const current = parseLocation(location, null);
    return (previous.conflictKey ?? previous.suggestionKey) !== (current.conflictKey ?? current.suggestionKey);
}

/** Returns the location that the meeting moved from, or null once it has ended. */
export function findPreviousLocation(meeting, now) {
    const { previous_location: previousLocation, location } = meeting;
    if (!previousLocation || !isMeetingUpcoming(meeting, now) || !hasLocationMoved(previousLocation, location)) {
        return null;
    }
    const { physicalText, displayText } = parseLocation(previousLocation, null);
    return physicalText ?? displayText;
}
