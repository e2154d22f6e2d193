import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppIcon } from '../AppIcon.jsx';
import { AppText } from '../AppText.jsx';

function FieldMessage({ icon, color, role, message }) {
    useAnnouncement(message);
    return (
        <View style={styles.messageRow}>
            <AppIcon name={icon} size={14} color={color} style={styles.icon} />
            <AppText role={role} aria-live="polite" variant="captionMedium" color={color} style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

/** Renders `label` above a control, and `error` (or else `warning`) below it. */
export function FieldFrame({ label, isOptional = false, error, warning, style, children }) {
    return (
        <View style={[styles.frame, style]}>
            {label && (
                <AppText variant="bodyMedium">
                    {label}
                    {isOptional && (
                        <AppText variant="caption" color="textSecondary">
                            {'  optional'}
                        </AppText>
                    )}
                </AppText>
            )}
            {children}
            {error && <FieldMessage role="alert" icon="alert-circle" color="danger" message={error} />}
            {warning && !error && <FieldMessage icon="alert-triangle" color="warning" message={warning} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: SPACING.xs },
    messageRow: { flexDirection: 'row', gap: 6 },
    icon: { marginTop: 2 },
    message: { flex: 1 },
});
