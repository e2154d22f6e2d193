import { useCallback, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyListMessage } from '../../components/EmptyListMessage.jsx';
import { ScreenList } from '../../components/ScreenContent.jsx';
import { SPACING } from '../../constants/layout.js';
import { BreakdownControls } from './BreakdownControls.jsx';
import { BreakdownListItem } from './BreakdownListItem.jsx';

function getRowKey(row) {
    return row.key;
}

/** The screen's scrolling content: `children`, then the controls and the virtualised rows of `breakdown`. */
export function BreakdownList({ breakdown, progress, children, ...listProps }) {
    const { dimension, matchingRows, searchText } = breakdown;
    const listRef = useRef(null);
    const controlsHeightRef = useRef(0);
    const windowHeight = useWindowDimensions().height;
    const generatedAt = progress?.generated_at;
    const renderRow = useCallback(
        ({ item }) => <BreakdownListItem row={item} generatedAt={generatedAt} />,
        [generatedAt],
    );

    function recordControlsHeight(event) {
        controlsHeightRef.current = event.nativeEvent.layout.height;
    }

    // The keyboard would otherwise cover the search results.
    function scrollToControls() {
        const offset = listRef.current.getFirstItemOffset() - controlsHeightRef.current - SPACING.sm;
        listRef.current.scrollToOffset({ offset, animated: true });
    }

    return (
        <ScreenList
            {...listProps}
            ref={listRef}
            data={matchingRows}
            keyExtractor={getRowKey}
            renderItem={renderRow}
            // Without this space, the search field would move down whenever the results become fewer.
            ListFooterComponent={<View style={{ height: searchText === '' ? 0 : windowHeight / 2 }} />}
        >
            {children}
            {progress && dimension && (
                <>
                    <BreakdownControls
                        breakdown={breakdown}
                        onLayout={recordControlsHeight}
                        onSearchFocus={scrollToControls}
                    />
                    {matchingRows.length === 0 && (
                        <EmptyListMessage
                            icon={searchText === '' ? 'inbox' : 'search'}
                            title={searchText === '' ? `No ${dimension}s with tasks` : `No ${dimension}s match`}
                        />
                    )}
                </>
            )}
        </ScreenList>
    );
}
