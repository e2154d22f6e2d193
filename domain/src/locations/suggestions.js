import { foldSearchText } from '../text.js';
import { parseLocation } from './parse.js';

function removeSpaces(text) {
    return text.replace(/ /g, '');
}

/**
 * Adds `parseLocation`'s fields to each `{ location, is_shared }` item and merges spellings of one location. The first
 * spelling keeps its rank.
 */
export function buildSuggestions(items, phoneRegion) {
    const suggestionsByKey = new Map();
    for (const item of items) {
        const parsedLocation = parseLocation(item.location, phoneRegion);
        const suggestion = suggestionsByKey.get(parsedLocation.suggestionKey) ?? {
            ...item,
            ...parsedLocation,
            searchText: foldSearchText(item.location),
        };
        suggestion.is_shared ||= item.is_shared;
        suggestionsByKey.set(suggestion.suggestionKey, suggestion);
    }
    return Array.from(suggestionsByKey.values());
}

/**
 * Returns the suggestions that contain every word of `typedText`, ignoring case, accents and spacing. Those that start
 * with it come first, and the one that it already equals is omitted.
 */
export function narrowSuggestions(suggestions, typedText) {
    const searchText = foldSearchText(typedText);
    const words = searchText.split(' ');
    const matches = suggestions.filter(
        (suggestion) =>
            suggestion.location !== typedText.trim() &&
            words.every((word) => removeSpaces(suggestion.searchText).includes(word)),
    );
    return [
        ...matches.filter((suggestion) => suggestion.searchText.startsWith(searchText)),
        ...matches.filter((suggestion) => !suggestion.searchText.startsWith(searchText)),
    ];
}
