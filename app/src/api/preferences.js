import { createSerialExecutor } from '../stores/scheduling.js';

const runSerially = createSerialExecutor();

export async function readPreferences(apiClient, signal) {
    return (await apiClient.get('/preferences', { signal })).data;
}

/**
 * Applies `changes` to the server's copy, and resolves to the result. A PUT replaces every field, so updates run one
 * at a time, each from a fresh read that includes another phone's changes.
 */
export function updatePreferences(apiClient, changes) {
    return runSerially(async () => {
        const preferences = await readPreferences(apiClient);
        const isUnchanged = Object.keys(changes).every((field) => changes[field] === preferences[field]);
        return isUnchanged ? preferences : (await apiClient.put('/preferences', { ...preferences, ...changes })).data;
    });
}
