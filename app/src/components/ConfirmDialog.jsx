import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { GUTTER, RADII, SPACING } from '../constants/layout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AppButton } from './AppButton.jsx';
import { AppText } from './AppText.jsx';
import { ModalBackdrop, ModalLayer } from './ModalLayer.jsx';

/** A dialog, open while mounted. `children` may hold inputs. */
export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    isBusy,
    onConfirm,
    onCancel,
    style,
    children,
}) {
    const styles = useStyles();
    return (
        <ModalLayer label={title} onClose={onCancel}>
            <KeyboardAvoidingView behavior="padding" style={styles.root}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    bounces={false}
                    contentContainerStyle={styles.scrollContent}
                >
                    <ModalBackdrop onPress={onCancel} />
                    <Surface elevation={3} style={[styles.dialog, style]}>
                        <AppText role="heading" variant="subtitle">
                            {title}
                        </AppText>
                        {message && <AppText color="textSecondary">{message}</AppText>}
                        {children}
                        <View style={styles.buttonRow}>
                            <AppButton
                                variant="secondary"
                                label={cancelLabel}
                                onPress={onCancel}
                                style={styles.button}
                            />
                            <AppButton
                                variant={isDestructive ? 'danger' : 'primary'}
                                label={confirmLabel}
                                isBusy={isBusy}
                                onPress={onConfirm}
                                style={styles.button}
                            />
                        </View>
                    </Surface>
                </ScrollView>
            </KeyboardAvoidingView>
        </ModalLayer>
    );
}

const useStyles = createStylesHook((colors) => ({
    root: { flex: 1 },
    scrollContent: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: GUTTER,
        paddingVertical: 64,
    },
    dialog: {
        gap: SPACING.sm,
        width: '100%',
        maxWidth: 350,
        padding: GUTTER,
        borderRadius: RADII.xl,
        backgroundColor: colors.surface,
    },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
    button: { flexGrow: 1 },
}));
