import { Modal, Pressable, StyleSheet } from 'react-native';
import { useColors } from '../hooks/useTheme.js';

/**
 * A layer above every screen, open while mounted. Android's back button and Escape call `onClose`.
 * iOS cannot present one modal while another is being dismissed: nest a second layer inside the first instead.
 */
export function ModalLayer({ label, onClose, animationType = 'fade', children }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            animationType={animationType}
            onRequestClose={onClose}
        >
            {children}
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
