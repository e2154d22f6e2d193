import { indexReferenceList } from '../stores/cache/referenceQueries.js';
import { useServerQuery } from './useServerQuery.js';

const NO_ENTITIES = [];

/** Returns `[entities, entitiesById, readResult]` for a query of stores/cache/referenceQueries.js. */
export function useReferenceList(query) {
    const { data: entities = NO_ENTITIES, ...result } = useServerQuery(query);
    return [entities, indexReferenceList(entities), result];
}
