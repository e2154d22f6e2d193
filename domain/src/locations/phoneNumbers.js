// The smaller metadata sets check little more than length, which makes most digit runs valid German numbers.
import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { ROOM_WORDS } from './vocabulary.js';

const MIN_DIGIT_COUNT = 7;
// Bounds the prefix search in a long digit run.
const MAX_CANDIDATE_LENGTH = 64;

const DIGIT_RUN = /(?:\(?[+＋] ?)?\(?\p{Nd}(?:(?:[\p{Zs}\p{Pd}.()]{1,3}|\/)?\p{Nd})*/gu;
// Pauses and tones, as in ",,4321#", or an extension, as in "ext. 12".
const DIAL_SUFFIX =
    /^(?:((?: ?(?:,{2,} ?|[,;])(?:\d+(?: \d+)+#|[\d*#]+))+)|,? ?(?:x|ext\.?|extension) ?(\d+#?))(?![a-z\d])/i;
const TRAILING_GROUP = /\s+\S+$/;

// Digits of an address, date or time that would otherwise start or form a run of MIN_DIGIT_COUNT.
const ADDRESS_DIGIT_PATTERNS = [
    /(?<![\d.])\d{1,2}([./])\d{1,2}\1(?:20\d{2})(?![.\d])/g, // Date
    /(?<![\d.])\d{1,2}\.\d{2} ?[–-] ?\d{1,2}\.\d{2}(?!\.?\d)/g, // Time range
    /(?<![\d.])\d{1,2}\.\d{4,}, ?-?\d{1,3}\.\d{4,}/g, // Latitude and longitude
    /〒\s?\d{3}-\d{4}|^[1-9]\d{2}-\d{4}(?=\s?[\u4e00-\u9fff])/g, // Japanese postcode
    /(?<=^|[a-z,] )(?:(\d{2})\d{2}-\1\d{2}|[1-9]\d{0,2} - \d{5})(?= [A-Z])/g, // "1200-1250 Market St", "12 - 00184 Roma"
    /\b[A-Z]{2} \d{5}-\d{4}(?![ -]?\d)/g, // US state and ZIP+4
    /(?<![\d+)][ .-]?)\b\d{4,5}-\d{3}(?![ .-]?\d)/g, // Brazilian or Portuguese postcode
    /(?<=[a-zß.] )[1-9]\d{1,2} \d{5}(?= [A-ZÄÖÜ])/g, // House number, postcode and town without a comma
    /\b\d{1,2}(?=(?:st|nd|rd|th)\b)|(?<=\d{4} - )\d{1,3}(?= [A-Z])/g, // A floor or house number after a phone number
    /\brooms? (\d{2})\d{2}[-/]\1\d{2}(?![ .-]?\d)/gi, // Two adjoining rooms
    /(?<=[a-z] ?)[1-9]\d?(?=[ /](?:[ ().-]*\d){10})/gi, // The end of a name, before a complete phone number
    new RegExp(
        String.raw`\b(?:${ROOM_WORDS.join('|')})\.? ?(?:\d{1,2}(?= )|[\d.]{3,5}(?=[ /](?:[ ().-]*\d){10}))`,
        'gi',
    ),
];

function blankAddressDigits(text) {
    return ADDRESS_DIGIT_PATTERNS.reduce(
        (blankedText, pattern) => blankedText.replace(pattern, (match) => '_'.repeat(match.length)),
        text,
    );
}

function parseDiallableNumber(candidate, phoneRegion) {
    const number = parsePhoneNumberFromString(candidate.replace('＋', '+'), phoneRegion ?? undefined);
    if (!number) {
        return null;
    }
    if (/[+＋]/.test(candidate)) {
        return number.isPossible() ? number : null;
    }
    // libphonenumber-js accepts a national number without its trunk prefix, which makes dates and IDs valid.
    const typedDigits = parseDigits(candidate);
    const isComplete = [number.formatNational(), number.number].some((form) => typedDigits.endsWith(parseDigits(form)));
    return isComplete && number.isValid() ? number : null;
}

function hasEnoughDigits(candidate) {
    return candidate.replace(/\P{Nd}/gu, '').length >= MIN_DIGIT_COUNT;
}

/** Returns the call range of the longest diallable prefix of the digit run from `start` to `end`, or null. */
function findCallRange(text, { start, end }, phoneRegion) {
    const candidate = text.slice(start, end);
    const endsWithPin = text[end] === '#';
    const number = hasEnoughDigits(candidate) && !endsWithPin ? parseDiallableNumber(candidate, phoneRegion) : null;
    if (!number) {
        const trailingGroup = TRAILING_GROUP.exec(candidate);
        return trailingGroup && findCallRange(text, { start, end: start + trailingGroup.index }, phoneRegion);
    }
    const [suffix = '', tones = '', extension] = DIAL_SUFFIX.exec(text.slice(end)) ?? [];
    const dialSequence = (extension ? `,${extension}` : tones).replace(/ /g, '').replace(/#/g, '%23');
    const action = { type: 'call', url: `tel:${number.number}${dialSequence}`, label: number.formatInternational() };
    return { start, end: end + suffix.length, action };
}

function findDigitRuns(text) {
    return Array.from(blankAddressDigits(text).matchAll(DIGIT_RUN))
        .filter((run) => hasEnoughDigits(run[0]))
        .map((run) => ({ start: run.index, end: run.index + run[0].length }));
}

/** Returns `{ start, end }` for all that could be a meeting ID, or a phone number and its dial sequence, in any region. */
export function findLongNumberRanges(text) {
    return findDigitRuns(text)
        .map(({ start, end }) => ({ start, end: end + (DIAL_SUFFIX.exec(text.slice(end))?.[0].length ?? 0) }))
        .filter(({ start }, index, ranges) => ranges.slice(0, index).every((range) => range.end <= start));
}

/** Returns `{ start, end, action }` for each phone number of `text`. A number without `+` requires `phoneRegion`. */
export function findPhoneRanges(text, phoneRegion) {
    const callRanges = [];
    let offset = 0;
    for (const { start, end } of findDigitRuns(text)) {
        // A run that starts before `offset` is the dial sequence of the previous number.
        const callRange =
            start >= offset &&
            findCallRange(text, { start, end: Math.min(end, start + MAX_CANDIDATE_LENGTH) }, phoneRegion);
        if (callRange) {
            callRanges.push(callRange);
            offset = callRange.end;
        }
    }
    return callRanges;
}
