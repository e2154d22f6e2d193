import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { useColors } from '../hooks/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';

/** A read-only label; `tone` is a key of the `tones` colour token. */
export const Chip = memo(function Chip({ label, tone = 'muted', icon, trailingIcon, style }) {
    const { text, fill } = useColors().tones[tone];
    const textStyle = { color: text };
    return (
        <View style={[styles.chip, { backgroundColor: fill }, style]}>
            {icon && <AppIcon name={icon} size={12} style={textStyle} />}
            <AppText variant="captionMedium" style={[styles.label, textStyle]}>
                {label}
            </AppText>
            {trailingIcon && <AppIcon name={trailingIcon} size={14} style={textStyle} />}
        </View>
    );
});

/** Marks an item that has a write in the queue. */
export function PendingMark() {
    return (
        <View style={styles.pendingMark}>
            <AppIcon name="upload-cloud" size={13} color="warning" />
            <AppText variant="captionMedium" color="warning">
                Not synced
            </AppText>
        </View>
    );
}

export function ChipRow({ style, ...viewProps }) {
    return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.lg,
    },
    label: { flexShrink: 1 },
    pendingMark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
