import { findLinkRanges } from './links.js';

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

/** Moves the longest link of `location` to the first line of `notes`. Returns both fields, or null without a link. */
export function moveLinkToNotes({ location, notes }) {
    const [range] = findLinkRanges(location).sort((left, right) => right.end - right.start - (left.end - left.start));
    if (!range) {
        return null;
    }
    const link = location.slice(range.start, range.end);
    return {
        location: removeRange(location, range).trim(),
        notes: notes.includes(link) ? notes : `${link}\n${notes}`.trimEnd(),
    };
}
