import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../constants/layout.js';

export function useIsTabScreen() {
    return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the distance from the bottom of the window to the lower edge of the floating tab bar. */
export function useTabBarOffset() {
    return Math.max(useSafeAreaInsets().bottom, TAB_BAR.margin);
}

/** Returns the height that the home indicator or the tab bar covers at the bottom of the current screen. */
export function useBottomInset() {
    const { bottom } = useSafeAreaInsets();
    const tabBarOffset = useTabBarOffset();
    return useIsTabScreen() ? tabBarOffset + TAB_BAR.height : bottom;
}
