import { findLinkRanges } from './links.js';
import { findLongNumberRanges, findPhoneRanges } from './phoneNumbers.js';
import { AMBIGUOUS_CREDENTIAL_LABELS, CREDENTIAL_LABELS, UNSPACED_CREDENTIAL_LABELS } from './vocabulary.js';

// Overwrites each matched range, so that later matchers skip it and all indexes stay valid.
const MASK = '\ufffc';

const SPACED_LETTER = '[a-zà-žа-я]';
const LABEL_SEPARATOR = String.raw`(?:\s+(?:is|no|number)\b)?[\s:：=#.,(–—-]*`;
const NUMERIC_VALUE = String.raw`\d+(?:[\s.-]{1,3}\d+)*#?(?=[,;.)]*(?:\s|$))`;
const VALUE_TO_CLAUSE_END = String.raw`[^${MASK}\n]+?(?=[,;)]\s|\s[/|·–—-]\s|\s\+\d|\s*${MASK}|\n|$)`;
const CODE_LOOKAHEAD = String.raw`(?=\s*[:：=#]|${LABEL_SEPARATOR}(?:(?=\S*\d)[^,;]{3}|\w+-\w+-\w))`;

function createWordPattern(words) {
    return `(?<!${SPACED_LETTER})(?:${words.join('|')})(?!${SPACED_LETTER})`;
}

function createCredentialPattern(labelPattern, flags) {
    return new RegExp(`${labelPattern}${LABEL_SEPARATOR}(?:${NUMERIC_VALUE}|${VALUE_TO_CLAUSE_END})`, flags);
}

const ACCESS_PATTERNS = [
    /(?<=\ufffc)(?![,;][A-Z][a-z]+(?!\S))[!-~]*[A-Za-z\d]/g, // The remainder of a link that linkifyjs ended early
    /\b(?:[a-z][a-z\d+.-]*:\/\/|(?:sips?|h323|mailto|skype|callto|facetime|msteams|javascript|data):)[^\s\ufffc]+(?<![,;])/gi,
    /[\wÀ-ӿ.+-]{1,64}@[\wÀ-ӿ-]+(?:\.[\wÀ-ӿ-]+)+/g, // Email or SIP address
    /\b[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?::\d+)?[/?#][^\s\ufffc]+(?<![,;])/g, // Link under a private top-level domain
    /\b(?:[a-z\d-]{2,}\.){2,}[a-z]{2,}\b/g, // Host with a subdomain
    /\b(?:[\w-]+\.){2,}[A-Z]{2,}\/[^\s\ufffc]+(?<![,;])/g, // The same in upper case, with a path
    /(?<!\d\.)\b\d{1,3}(?:\.\d{1,3}){3}(?!\.?\d)[^\s\ufffc]*(?<![,;])/g, // IPv4 address
    createCredentialPattern(createWordPattern(CREDENTIAL_LABELS), 'gi'),
    createCredentialPattern(`(?:${UNSPACED_CREDENTIAL_LABELS.join('|')})`, 'g'),
    createCredentialPattern(createWordPattern(AMBIGUOUS_CREDENTIAL_LABELS) + CODE_LOOKAHEAD, 'gi'),
    createCredentialPattern(String.raw`(?!^)\b(?:ID|PIN)(?=\s)`, 'g'),
    /\b[a-z]{3}-[a-z]{4}-[a-z]{3}\b/g, // Google Meet code
    // Meeting ID after the service's name
    /(?<=(?:\b(?:zoom|teams|webex|meet)(?: meeting)?|会议)[\s:：#(]{1,3}|\bmeeting #)\d{3,}(?:[ -]\d{2,})*/gi,
    /(?<=\b(?:skype|facetime|discord|slack): )[^\s\ufffc]+(?<![,;])/gi, // Account name
];
// Matched after phone numbers, of which they can be a part.
const DIAL_CODE_PATTERNS = [
    /\*?\b(?:\d{3} (?=\d{3}\b))*\d+#|\*\d{3,}/g, // Keypad code
    /\b(?:x|(?:[Ee]xt|[Ee]xtension|[Tt]el|[Pp]hone)[.:]? ?)\d{3,}/g, // Extension or internal number
    /\b(?:1-)?\d{3}-[A-Z\d-]{7,}/g, // Phone number with letters
    /(?<= [/|] )\d(?:[ -]?\d){4,}(?=$| [/|])/g, // Unlabelled code as a part of its own
];

function createAccessMatcher(pattern) {
    return {
        type: 'access',
        findRanges: (text) =>
            Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length })),
    };
}

// In order of precedence: digits in a link or after a credential label are not a phone number.
const MATCHERS = [
    { type: 'link', findRanges: findLinkRanges },
    ...ACCESS_PATTERNS.map(createAccessMatcher),
    { type: 'phone', findRanges: findPhoneRanges },
    { type: 'access', findRanges: findLongNumberRanges },
    ...DIAL_CODE_PATTERNS.map(createAccessMatcher),
];

/**
 * Splits `text` into `{ type, text, action? }` segments whose texts concatenate to `text`. The type is `link` or
 * `phone` (with an action), `access` (a meeting ID, passcode, or address that the app does not open) or `text`.
 */
export function splitLocationSegments(text, phoneRegion) {
    const ranges = [];
    let maskedText = text;
    for (const { type, findRanges } of MATCHERS) {
        for (const { start, end, action } of findRanges(maskedText, phoneRegion)) {
            ranges.push({ type, start, end, action });
            maskedText = maskedText.slice(0, start) + MASK.repeat(end - start) + maskedText.slice(end);
        }
    }

    const segments = [];
    let offset = 0;
    for (const { type, start, end, action } of ranges.sort((left, right) => left.start - right.start)) {
        segments.push(
            { type: 'text', text: text.slice(offset, start) },
            { type, text: text.slice(start, end), action },
        );
        offset = end;
    }
    segments.push({ type: 'text', text: text.slice(offset) });
    return segments.filter((segment) => segment.text !== '');
}
