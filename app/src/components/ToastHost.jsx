import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { ADD_BUTTON_SIZE, GUTTER, RADII, SPACING, TAB_BAR } from '../constants/layout.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTabBarOffset } from '../hooks/useBottomInset.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { dismissToast, useToastStore } from '../stores/toastStore.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';
import { Touchable } from './Touchable.jsx';

const TOAST_DURATION_MS = 6000;
const BRIEF_TOAST_DURATION_MS = 3000;
const MAX_VISIBLE_TOAST_COUNT = 3;

function ToastMessage({ toast }) {
    const styles = useStyles();
    const { id, message, actionLabel, onAction, isPersistent, isBrief } = toast;
    const durationMs = isBrief ? BRIEF_TOAST_DURATION_MS : TOAST_DURATION_MS;
    useAnnouncement(message);

    useEffect(() => {
        const timeoutId = isPersistent ? undefined : setTimeout(() => dismissToast(id), durationMs);
        return () => clearTimeout(timeoutId);
    }, [id, isPersistent, durationMs]);

    function runAction() {
        dismissToast(id);
        onAction();
    }

    return (
        <Surface role="status" elevation={3} style={styles.toast}>
            <View style={styles.content}>
                <AppText color="inverseText" style={styles.message}>
                    {message}
                </AppText>
                {actionLabel && (
                    <Touchable onPress={runAction} style={styles.action}>
                        <AppText variant="bodyStrong" color="inversePrimary">
                            {actionLabel}
                        </AppText>
                    </Touchable>
                )}
            </View>
            <IconButton icon="x" label="Dismiss message" color="inverseText" onPress={() => dismissToast(id)} />
        </Surface>
    );
}

/** Shows the newest toasts above the + button or the keyboard. One with `isPersistent` stays until it is dismissed. */
export function ToastHost() {
    const styles = useStyles();
    const toasts = useToastStore((state) => state.toasts);
    const bottom = useTabBarOffset() + TAB_BAR.height + ADD_BUTTON_SIZE + SPACING.xl;
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-TAB_BAR.height}
            style={[StyleSheet.absoluteFill, styles.host]}
        >
            <View style={[styles.stack, { marginBottom: bottom }]}>
                {toasts.slice(-MAX_VISIBLE_TOAST_COUNT).map((toast) => (
                    <ToastMessage key={toast.id} toast={toast} />
                ))}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = createStylesHook((colors) => ({
    host: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
    stack: { marginHorizontal: GUTTER, gap: SPACING.sm, pointerEvents: 'box-none' },
    toast: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingLeft: SPACING.lg,
        borderRadius: RADII.md,
        backgroundColor: colors.inverseSurface,
    },
    content: { flex: 1, paddingVertical: SPACING.md },
    message: { maxWidth: '100%' },
    action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -SPACING.sm },
}));
