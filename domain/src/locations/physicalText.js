import { collapseWhitespace, foldSearchText } from '../text.js';
import { FILLER_WORDS, REMOTE_WORDS, ROOM_WORDS, SERVICE_NAMES, UNSPECIFIED_PHRASES } from './vocabulary.js';

const CLAUSE_SEPARATOR = /((?:\s*(?:[,;:/|·•()[\]<>\n、。，；：（）،]|(?<!\S)(?:[+&–—-]|or|and|via)(?!\S)))+\s*)/i;
const WORD_SEPARATOR = /[\s\p{Cf}\p{P}+|<>=]+/u;
// A single token that is not written like a name ("9921", "tulip", "XkQpz"), or a label and four or more digits.
const CODE_LIKE_CLAUSE = /^(?:[a-z]|[!-~]*(?:\d|[a-z][A-Z]))[!-~]*$|\d{4}\S*$/;
const ROOM_WORD = new RegExp(`(?:${ROOM_WORDS.join('|')})(?: |$)`, 'i');
const LEADING_SEPARATOR = /^[\s\p{P}>]*(?:[,;./|·•+&–—\n、。，；-]|or |and )/iu;
// "Call Anna on", but not the streets in "12 Call Lane" and "Ring Road".
const CALL_INSTRUCTION =
    /(?:\b(?:call|dial|ring)|(?<=^|[,;/|(-] ?)(?:Call|Dial))\b[^,;/|(]*$|\bTel\W+\d+ $|\b[Bb]ridge: $/;

function splitWords(text) {
    return foldSearchText(text).split(WORD_SEPARATOR).filter(Boolean);
}

function isGenericText(text) {
    return splitWords(text).every((word) => REMOTE_WORDS.has(word) || FILLER_WORDS.has(word));
}

/** Returns whether `clause` describes a call on a service ("Anna's Zoom") and not a room ("Zoom Room 2"). */
function isServiceClause(clause) {
    return (
        splitWords(clause).some((word) => SERVICE_NAMES.includes(word)) &&
        !ROOM_WORD.test(clause.replace(/personal.*/i, ''))
    );
}

function isUnspecifiedText(text) {
    return UNSPECIFIED_PHRASES.has(splitWords(text).join(' '));
}

/** Removes the words that introduce the following link or number: "Room 4 join on Zoom" becomes "Room 4". */
function trimTrailingLabel(text) {
    const words = text.replace(CALL_INSTRUCTION, '').trimEnd().split(' ');
    while (words.length > 0 && isGenericText(words[words.length - 1])) {
        words.pop();
    }
    return words.join(' ');
}

/** Restores the closing bracket that was dropped with the separator after the last clause. */
function closeBracket(text) {
    const openingBracket = /([([（])[^)\]）]*$/.exec(text)?.[1];
    return text + ({ '(': ')', '[': ']', '（': '）' }[openingBracket] ?? '');
}

function joinPhysicalClauses(text, followsAccessDetail) {
    // The capture group puts clauses at even indexes and their separators at odd ones.
    const parts = text.split(CLAUSE_SEPARATOR);
    let physicalText = '';
    for (let index = 0; index < parts.length; index += 2) {
        const clause = parts[index].trim();
        // After a link or number, "label: value" and a bare code can be a credential in a language without a label list.
        const isLabelled = /[:：]/.test(`${parts[index - 1]}${parts[index + 1]}`);
        const isPossibleCredential =
            followsAccessDetail && !ROOM_WORD.test(clause) && (isLabelled || CODE_LIKE_CLAUSE.test(clause));
        if (!isGenericText(clause) && !isServiceClause(clause) && !isPossibleCredential && !/^tb[acd]$/i.test(clause)) {
            physicalText += physicalText === '' ? clause : parts[index - 1] + clause;
        }
    }
    return closeBracket(collapseWhitespace(physicalText).replace(/^[.#] /, ''));
}

/** Returns whether `text` belongs to the segment before it, as "US (New York)" does to a dial-in number. */
function isAnnotation(text, previousSegment) {
    const isPhraseAfterLink = previousSegment.type === 'link' && /^\s*[^\s(]+ +\S/.test(text);
    return !isPhraseAfterLink && !LEADING_SEPARATOR.test(text) && !ROOM_WORD.test(text);
}

export function mentionsRemoteChannel(text) {
    return splitWords(text).some((word) => REMOTE_WORDS.has(word));
}

/**
 * Returns the room or address in `segments`, or null. Members who cannot open the meeting see the result, so it comes
 * from the first text segment that names a location, and all that follows that segment is discarded.
 */
export function extractPhysicalText(segments) {
    for (const [index, { type, text }] of segments.entries()) {
        if (type === 'text' && (index === 0 || !isAnnotation(text, segments[index - 1]))) {
            const isLast = index === segments.length - 1;
            const physicalText = joinPhysicalClauses(isLast ? text : trimTrailingLabel(text), index > 0);
            if (physicalText !== '') {
                return isUnspecifiedText(physicalText) ? null : physicalText;
            }
        }
    }
    return null;
}
