import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';

/** One field of a detail screen: `value` as text, then any `children`. */
export function DetailRow({ icon, label, value, valueColor, children }) {
    return (
        <View style={styles.row}>
            <AppIcon name={icon} color="accent" style={styles.icon} />
            <View style={styles.content}>
                <AppText variant="caption" color="textSecondary">
                    {label}
                </AppText>
                {value != null && (
                    <AppText selectable variant="bodyMedium" color={valueColor}>
                        {value}
                    </AppText>
                )}
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md },
    icon: { marginTop: 10 },
    content: { flex: 1 },
});
