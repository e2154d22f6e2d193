import { MAX_LOCATION_LENGTH } from '../meetings/rules.js';
import { countCodePoints } from '../text.js';
import { findLinkRanges } from './links.js';
import { parseLocation } from './parse.js';

const TRAILING_SEPARATOR = /[\s/|,;:·–—-]+$/;
const LEADING_SEPARATOR = /^[\s/|,;:.·–—-]+/;
const CLOSING_BRACKET = /^[)\]>）]/;
const BRACKET_PAIRS = ['()', '[]', '<>', '（）'];

/** Removes a range from `text`, together with the brackets and separators that would be left dangling. */
function removeRange(text, { start, end }) {
    const bracketLength = BRACKET_PAIRS.includes(text[start - 1] + text[end]) ? 1 : 0;
    const prefix = text.slice(0, start - bracketLength).replace(TRAILING_SEPARATOR, '');
    const suffix = text.slice(end + bracketLength).replace(LEADING_SEPARATOR, '');
    return [prefix, suffix].filter(Boolean).join(CLOSING_BRACKET.test(suffix) ? '' : ' / ');
}

export function removeLinks(text) {
    return findLinkRanges(text).reduceRight(removeRange, text).trim();
}

export function fitsLocation(text) {
    return countCodePoints(text.trim()) <= MAX_LOCATION_LENGTH;
}

function prependToNotes(texts, notes) {
    return [...texts.filter((text) => !notes.includes(text)), notes].join('\n').trim();
}

/**
 * Moves every link of `location` to the top of `notes`, because Join reads the notes only if the location has none.
 * If the rest is still too long, as a pasted invitation is, it moves the whole text and keeps the room or address.
 *
 * @returns {{ movedPart: 'link' | 'text', values: { location: string, notes: string } }}
 */
export function moveLocationToNotes({ location, notes }) {
    const remainder = removeLinks(location);
    if (fitsLocation(remainder)) {
        const links = findLinkRanges(location).map(({ start, end }) => location.slice(start, end));
        return { movedPart: 'link', values: { location: remainder, notes: prependToNotes(links, notes) } };
    }
    const physicalText = parseLocation(location, null).physicalText ?? '';
    return {
        movedPart: 'text',
        values: { location: fitsLocation(physicalText) ? physicalText : '', notes: prependToNotes([location], notes) },
    };
}
