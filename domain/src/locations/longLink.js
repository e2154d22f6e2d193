import { findLinkRanges } from './links.js';

const TRAILING_SEPARATOR = /[\s/|,;:·–—-]+$/;
const LEADING_SEPARATOR = /^[\s/|,;:.·–—-]+/;
const BRACKET_PAIRS = ['()', '[]', '<>'];

/** Moves the longest link of `location` to the first line of `notes`. Returns both fields, or null without a link. */
export function moveLinkToNotes({ location, notes }) {
    const [range] = findLinkRanges(location).sort((left, right) => right.end - right.start - (left.end - left.start));
    if (!range) {
        return null;
    }
    const link = location.slice(range.start, range.end);
    const bracketLength = BRACKET_PAIRS.includes(location[range.start - 1] + location[range.end]) ? 1 : 0;
    const remainingTexts = [
        location.slice(0, range.start - bracketLength).replace(TRAILING_SEPARATOR, ''),
        location.slice(range.end + bracketLength).replace(LEADING_SEPARATOR, ''),
    ];
    return {
        location: remainingTexts.filter(Boolean).join(' / ').trim(),
        notes: notes.includes(link) ? notes : `${link}\n${notes}`.trimEnd(),
    };
}
