import { foldSearchText } from '@crewdue/domain/text';
import { useMemo } from 'react';
import { useNextFrameValue } from './useDebouncedValue.js';

/** Returns the `items` whose text contains `searchText`, ignoring case and accents. `getItemText` must be stable. */
export function useSearchResults(items, getItemText, searchText) {
    const foldedTexts = useMemo(() => items.map((item) => foldSearchText(getItemText(item))), [items, getItemText]);
    const foldedSearchText = useNextFrameValue(foldSearchText(searchText));
    return useMemo(
        () => items.filter((_, index) => foldedTexts[index].includes(foldedSearchText)),
        [items, foldedTexts, foldedSearchText],
    );
}
