/** Returns the ids that are only in `ids`, in both lists, and only in `previousIds`. */
export function diffIdLists(previousIds, ids) {
    return {
        addedIds: ids.filter((id) => !previousIds.includes(id)),
        keptIds: ids.filter((id) => previousIds.includes(id)),
        removedIds: previousIds.filter((id) => !ids.includes(id)),
    };
}
