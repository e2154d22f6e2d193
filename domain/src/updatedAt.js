/** Returns the `updated_at` that follows `previousUpdatedAt`: `now`, or 1 ms more if the clock has not passed it. */
export function computeNextUpdatedAt(previousUpdatedAt, now) {
    return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}
