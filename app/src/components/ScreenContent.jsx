import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { ADD_BUTTON_SIZE, GUTTER, SPACING } from '../constants/layout.js';
import { useBottomInset, useIsTabScreen } from '../hooks/useBottomInset.js';
import { useColors } from '../hooks/useTheme.js';
import { HeaderBackdrop } from './HeaderBackdrop.jsx';

export const DEFAULT_LIST_PROPS = {
    // Otherwise FlashList scrolls after its first visible row, also when a new order or search moves that row far away.
    maintainVisibleContentPosition: { disabled: true },
    // FlashList's default on phones. Its web default is twice that.
    drawDistance: 250,
};

/** Returns the scroll props for the gutter, pull to refresh, and clearance from the tab bar and the + button. */
function useScrollProps(onRefresh) {
    const colors = useColors();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const paddingBottom = useBottomInset() + SPACING.xl + (useIsTabScreen() ? ADD_BUTTON_SIZE : 0);

    function startRefresh() {
        setIsRefreshing(true);
        Promise.allSettled([onRefresh()]).then(() => setIsRefreshing(false));
    }

    return {
        contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom },
        keyboardShouldPersistTaps: 'handled',
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={startRefresh}
                tintColor={colors.onGradient}
                colors={colors.buttonGradient}
                // iOS draws the spinner behind the content, where the header backdrop would cover it.
                zIndex={1}
            />
        ),
    };
}

/** A scrolling column of cards. `header` is rendered on the gradient, and the first child must be a card. */
export function ScreenScrollView({ header, onRefresh, children, ...scrollViewProps }) {
    return (
        <ScrollView {...useScrollProps(onRefresh)} {...scrollViewProps}>
            <HeaderBackdrop>{header}</HeaderBackdrop>
            <View style={styles.column}>{children}</View>
        </ScrollView>
    );
}

function ListSeparator() {
    return <View style={styles.separator} />;
}

/** The virtualised equivalent of ScreenScrollView: `children` precede the rows, and other props go to FlashList. */
export function ScreenList({ header, onRefresh, children, ...listProps }) {
    return (
        <FlashList
            {...useScrollProps(onRefresh)}
            {...DEFAULT_LIST_PROPS}
            ItemSeparatorComponent={ListSeparator}
            ListHeaderComponent={
                <>
                    <HeaderBackdrop>{header}</HeaderBackdrop>
                    {children && <View style={[styles.column, styles.listHeader]}>{children}</View>}
                </>
            }
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    column: { gap: SPACING.md },
    listHeader: { paddingBottom: SPACING.md },
    separator: { height: SPACING.sm },
});
