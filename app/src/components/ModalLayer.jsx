import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useTheme.js';

const IsInLayerContext = createContext(false);

/**
 * A layer above its screen, open while it is mounted and that screen is focused. Android's back button and VoiceOver's
 * escape gesture call `onClose`. Inside another layer it renders only `children`: on iOS, dismissing two nested Modals
 * at once leaves one presented, and it blocks every touch.
 */
export function ModalLayer({ label, onClose, animationType = 'fade', children }) {
    const isFocused = useIsFocused();
    if (use(IsInLayerContext)) {
        return children;
    }
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={isFocused}
            aria-label={label}
            animationType={animationType}
            onRequestClose={onClose}
        >
            <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
                <IsInLayerContext value>{children}</IsInLayerContext>
            </View>
        </Modal>
    );
}

export function ModalBackdrop({ onPress }) {
    const colors = useColors();
    return (
        <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={onPress}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
    );
}
