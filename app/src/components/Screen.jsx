import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout.js';
import { useIsTabScreen } from '../hooks/useBottomInset.js';
import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AccountActions } from './AccountActions.jsx';
import { ConnectionBanner } from './ConnectionBanner.jsx';
import { HeaderBar } from './HeaderBar.jsx';
import { IconButton } from './IconButton.jsx';

/** The page background, resized so that the keyboard covers only the bottom safe area. */
export function ScreenContainer({ children }) {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.container}>
            {children}
        </KeyboardAvoidingView>
    );
}

/**
 * The frame of every signed-in screen. A tab gets the bell and the avatar; any other screen gets a back button.
 * `footer` stays above the keyboard.
 */
export function Screen({ title, actions, footer, children }) {
    const styles = useStyles();
    const closeScreen = useCloseScreen();
    const isTabScreen = useIsTabScreen();
    const { bottom } = useSafeAreaInsets();
    return (
        <ScreenContainer>
            <HeaderBar
                title={title}
                leading={
                    !isTabScreen && (
                        <IconButton icon="arrow-left" label="Back" color="onGradient" onPress={closeScreen} />
                    )
                }
                actions={
                    <>
                        {actions}
                        {isTabScreen && <AccountActions />}
                    </>
                }
            >
                <ConnectionBanner />
            </HeaderBar>
            {children}
            {footer && <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>{footer}</View>}
        </ScreenContainer>
    );
}

const useStyles = createStylesHook((colors) => ({
    container: { flex: 1, backgroundColor: colors.page },
    footer: {
        gap: SPACING.sm,
        paddingTop: SPACING.md,
        paddingHorizontal: GUTTER,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
