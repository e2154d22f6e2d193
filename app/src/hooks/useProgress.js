import { getProgress } from '../api/progress.js';
import { useServerQuery } from './useServerQuery.js';

export const CHART_WEEK_COUNTS = [4, 8, 12, 26];

/**
 * Reads `GET /progress` for the task filter `filter`, which is compared by value. It always requests the longest
 * chart, so that choosing another one is instant and works offline.
 */
export function useProgress(filter) {
    const query = { ...filter, week_count: CHART_WEEK_COUNTS.at(-1) };
    return useServerQuery({
        queryKey: ['progress', query],
        load: (apiClient, signal) => getProgress(apiClient, query, signal),
    });
}
