import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useColors } from '../hooks/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';

const TONE_ICONS = { warning: 'alert-triangle', error: 'alert-circle', success: 'check-circle' };

/** An inline message; `children` are its actions. */
export function Notice({ message, tone = 'info', icon = TONE_ICONS[tone] ?? 'info', style, children }) {
    const { text, fill } = useColors().tones[tone];
    useAnnouncement(tone === 'error' || tone === 'warning' ? message : null);
    return (
        <View style={[styles.notice, { backgroundColor: fill }, style]}>
            <View style={styles.messageRow}>
                <AppIcon name={icon} size={16} style={[styles.icon, { color: text }]} />
                <AppText
                    role={tone === 'error' ? 'alert' : undefined}
                    aria-live="polite"
                    variant="captionMedium"
                    style={[styles.message, { color: text }]}
                >
                    {message}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.md },
    messageRow: { flexDirection: 'row', gap: SPACING.sm },
    icon: { marginTop: 1 },
    message: { flex: 1 },
});
