import { collapseWhitespace, foldSearchText } from '../text.js';
import {
    FILLER_WORDS,
    INVITATION_PHRASES,
    REMOTE_WORDS,
    ROOM_WORDS,
    SERVICE_NAMES,
    UNSPECIFIED_PHRASES,
} from './vocabulary.js';

const CLAUSE_SEPARATOR =
    /((?:\s*(?:[,;/|·•()[\]<>\n、。，；：（）،]|(?<!\d):|:(?!\d)|(?<!\S)(?:[+&–—-]|or|OR|and|AND)(?!\S)))+\s*)/;
const WORD_SEPARATOR = /[\s\p{Cf}\p{P}+|<>=]+/u;
// A single token that is not written like a name ("9921", "tulip", "XkQpz"), or a label and four or more digits.
const CODE_LIKE_CLAUSE = /^(?:[a-z]|[!-~]*(?:\d|[a-z][A-Z]))[!-~]*$|\d{4}\S*$/;
// "Boardroom" and "Konferenzraum" are rooms, but "confirm" does not contain the word "rm".
const ROOM_WORD = new RegExp(String.raw`(?:room|raum|\b(?:${ROOM_WORDS.join('|')}))(?:[ )]|$)`, 'i');
const LEADING_SEPARATOR = /^[\s\p{P}>]*(?:[,;./|·•+&–—\n、。，；-]|or |and )/iu;
// "Call Anna on", but not the streets in "12 Call Lane" and "Ring Road".
const CALL_INSTRUCTION =
    /(?:\b(?:call|dial|ring)|(?<=^|[,;/|(-] ?)(?:Call|Dial))\b[^,;/|(]*$|\bTel\W+\d+ $|\b[Bb]ridge: $/;
const CHANNEL_LABEL =
    /\b(?:conference (?:line|bridge)|dial(?:-in)?:\W+[a-z]{2}|\w+['’]s (?:mobile|cell|phone|zoom|teams|webex))\W*$/i;
// The wording of Zoom, Teams, Meet and Webex invitations, and the topic or instructions that follow it.
const INVITATION_TEXT = new RegExp(
    String.raw`(?:[^,;/|\n]{0,80} is inviting you|\b(?:${INVITATION_PHRASES.join('|')}))[^]*`,
    'i',
);
const TRAILING_CLAUSE_SEPARATOR = /[,;/|·•\n]\s*$/;

function splitWords(text) {
    return foldSearchText(text).split(WORD_SEPARATOR).filter(Boolean);
}

function isGenericText(text) {
    return splitWords(text).every((word) => REMOTE_WORDS.has(word) || FILLER_WORDS.has(word));
}

function isUnspecifiedText(text) {
    return UNSPECIFIED_PHRASES.has(splitWords(text).join(' '));
}

function trimGenericWords(text) {
    const words = text.trimEnd().split(' ');
    while (words.length > 0 && isGenericText(words[words.length - 1])) {
        words.pop();
    }
    return words.join(' ');
}

/** Removes the words that introduce the following link or number: "Room 4 join on Zoom" becomes "Room 4". */
function trimTrailingLabel(text) {
    // In "Main Conference / https://…", "Conference" belongs to the name.
    return TRAILING_CLAUSE_SEPARATOR.test(text)
        ? text
        : trimGenericWords(text.replace(CALL_INSTRUCTION, '').replace(CHANNEL_LABEL, '').replace(/-$/, ''));
}

/** "Room 4 on Teams" becomes "Room 4" and "Anna's Zoom" becomes empty; "Sala Teams" and "12 Slack Lane" stay. */
function removeServiceName(clause) {
    if (!splitWords(clause).some((word) => SERVICE_NAMES.includes(word))) {
        return clause;
    }
    const isPhysical = ROOM_WORD.test(clause.replace(/personal.*/i, '')) || /^\d+ \S+ [A-Z]/.test(clause);
    const name = isPhysical ? trimGenericWords(clause) : '';
    return ROOM_WORDS.includes(name.toLowerCase()) ? clause : name;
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
        const clause = removeServiceName(parts[index].trim());
        // After a link or number, "label: value" and a bare code can be a credential in a language without a label list.
        const isLabelled = /[:：]/.test(`${parts[index - 1]}${parts[index + 1]}`);
        const isPossibleCredential =
            followsAccessDetail && !ROOM_WORD.test(clause) && (isLabelled || CODE_LIKE_CLAUSE.test(clause));
        if (!isGenericText(clause) && !isPossibleCredential && !/^tb[acd]$/i.test(clause)) {
            physicalText += physicalText === '' ? clause : parts[index - 1] + clause;
        }
    }
    return closeBracket(collapseWhitespace(physicalText).replace(/^[.#] /, ''));
}

/** Returns whether `text` belongs to the segment before it, as "US (New York)" does to a dial-in number. */
function isAnnotation(text, previousSegment) {
    const isPhraseAfterLink = previousSegment.type === 'link' && /^\s*[^\s(a-z]\S* +\S/.test(text);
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
            const typedText = text.replace(INVITATION_TEXT, '');
            const physicalText = joinPhysicalClauses(isLast ? typedText : trimTrailingLabel(typedText), index > 0);
            if (physicalText !== '') {
                return isUnspecifiedText(physicalText) ? null : physicalText;
            }
        }
    }
    return null;
}
