import { useState } from 'react';
import { QueryFallback } from '../QueryFallback.jsx';
import { Screen } from '../Screen.jsx';
import { ScreenScrollView } from '../ScreenContent.jsx';

/**
 * Calls `renderEditor` with `item` as it first loaded, so that a colleague's later edit conflicts instead of being
 * lost. `query` is the result of the item's read hook.
 */
export function SavedItemLoader({ title, item, query, renderEditor }) {
    const [openedItem, setOpenedItem] = useState(item);
    if (item && !openedItem) {
        setOpenedItem(item);
    }
    if (openedItem) {
        return renderEditor(openedItem);
    }
    return (
        <Screen title={title}>
            <ScreenScrollView>
                <QueryFallback status={query.status} onRetry={query.refresh} />
            </ScreenScrollView>
        </Screen>
    );
}
