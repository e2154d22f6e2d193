// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Other scripts' marks distinguish words.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g;

// Letters that have no Unicode decomposition, and the typographic punctuation that phone keyboards substitute.
const FOLDED_CHARACTERS = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    '–': '-',
    '—': '-',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

// With the u flag a surrogate pair is one code point, so this range matches lone surrogates only.
const LONE_SURROGATE = /[\ud800-\udfff]/u;

export function countCodePoints(text) {
    return Array.from(text).length;
}

/** Returns whether PostgreSQL can store `text` unchanged: it has no U+0000 and no lone surrogate. */
export function isStorableText(text) {
    return !text.includes('\u0000') && !LONE_SURROGATE.test(text);
}

export function collapseWhitespace(text) {
    return text.replace(/\s+/g, ' ').trim();
}

/** Returns `text` without case, accents or repeated spaces. The SQL function `fold_search_text` is its equivalent. */
export function foldSearchText(text) {
    return collapseWhitespace(text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '')).replace(
        FOLDED_CHARACTER_PATTERN,
        (character) => FOLDED_CHARACTERS[character],
    );
}

export function matchesSearchText(text, searchText) {
    return foldSearchText(text).includes(foldSearchText(searchText));
}

/** Orders by code unit, which for UUIDs and UTC timestamps is the order of PostgreSQL. */
export function compareStrings(left, right) {
    return Number(left > right) - Number(left < right);
}
