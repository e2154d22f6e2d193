import { hash } from 'node:crypto';
import { parseLocation } from '@crewdue/domain/locations/parse';

/** Unicode normalisation can expand a key beyond the size limit of a B-tree entry, so the columns hold hashes. */
function hashKey(key) {
    return key ? hash('sha256', key, 'base64url') : null;
}

/** Returns the columns of `meetings` that derive from `location`, which may be null. No phone region changes them. */
export function deriveLocationColumns(location) {
    const { physicalText, conflictKey, suggestionKey } = parseLocation(location, null);
    return {
        physical_location: physicalText,
        conflict_hash: hashKey(conflictKey),
        suggestion_hash: hashKey(suggestionKey),
    };
}
