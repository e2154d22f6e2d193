import { collapseWhitespace, foldSearchText } from '../text.js';
import { extractPhysicalText, mentionsRemoteChannel } from './physicalText.js';
import { splitLocationSegments } from './segments.js';

const SPACING = /[\s\p{Cf}]+/gu;
const SPACING_AND_PUNCTUATION = /[\s\p{Cf}\p{P}]+/gu;

/** Removes each match of `separatorPattern`, except that one between digits becomes a space: "4.1" is not "41". */
function removeSeparators(text, separatorPattern) {
    return text.replace(separatorPattern, ' ').replace(/(?<!\d) | (?!\d)/g, '');
}

function createSuggestionKey(segments) {
    // A link's path is case-sensitive. Upper case, unlike lower case, merges "ß" with "ss" and "ς" with "σ".
    const foldedTexts = segments.map(({ type, text, action }) =>
        type === 'link' ? action.url : text.normalize('NFKC').replace(/İ/g, 'I').toUpperCase().toLowerCase(),
    );
    return removeSeparators(foldedTexts.join(''), SPACING);
}

function listDistinctActions(segments) {
    const actions = segments.flatMap((segment) => segment.action ?? []);
    return Array.from(new Map(actions.map((action) => [action.url, action])).values());
}

function classifyLocation(segments, physicalText, actions) {
    if (physicalText !== null) {
        return actions.length > 0 ? 'hybrid' : 'physical';
    }
    if (actions.length > 0) {
        return actions.some((action) => action.type === 'join') ? 'link' : 'phone';
    }
    const isOnline = segments.some(({ type, text }) => type === 'access' || mentionsRemoteChannel(text));
    return isOnline ? 'online' : 'unspecified';
}

/**
 * Parses a meeting's free-text location. `text` and `phoneRegion` (ISO 3166-1 alpha-2) may be null.
 *
 * - `kind`: `physical`, `hybrid` (physical with an action), `link`, `phone`, `online` (no action) or `unspecified`.
 * - `physicalText`: the room or address without links, phone numbers, meeting IDs or passcodes, or null.
 * - `conflictKey`: equal for two texts that name the same physical location; null when `physicalText` is.
 * - `suggestionKey`: equal for two texts that differ only in case, spacing or Unicode form. It is the
 *   `conflictKey` when `text` is a physical location and nothing else.
 * - `actions`: `{ type: 'join' | 'call', url, label }`, where `url` has the scheme http, https or tel.
 * - `displayText`: `text` with each link shortened to its host.
 */
export function parseLocation(text, phoneRegion) {
    const segments = splitLocationSegments(text ?? '', phoneRegion);
    // The server stores physicalText and the keys, so they must not depend on phoneRegion, which can change.
    const hasPhoneNumber = segments.some((segment) => segment.type === 'phone');
    const physicalText = extractPhysicalText(hasPhoneNumber ? splitLocationSegments(text, null) : segments);
    const actions = listDistinctActions(segments);
    const displayTexts = segments.map((segment) => (segment.type === 'link' ? segment.action.label : segment.text));
    const conflictKey = physicalText && removeSeparators(foldSearchText(physicalText), SPACING_AND_PUNCTUATION);
    const isEntirelyPhysical = physicalText === collapseWhitespace(text ?? '');
    return {
        kind: classifyLocation(segments, physicalText, actions),
        physicalText,
        conflictKey,
        suggestionKey: isEntirelyPhysical ? conflictKey : createSuggestionKey(segments),
        actions,
        displayText: collapseWhitespace(displayTexts.join('')),
    };
}
