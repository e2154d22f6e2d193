import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../constants/layout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AppText } from './AppText.jsx';

/** `accessory` is rendered to the right of `title`. */
export function Card({ title, accessory, style, children, ...viewProps }) {
    const styles = useStyles();
    return (
        <View {...viewProps} style={[styles.card, style]}>
            {title && (
                <View style={styles.titleRow}>
                    <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
                        {title}
                    </AppText>
                    {accessory}
                </View>
            )}
            {children}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    card: {
        gap: SPACING.md,
        padding: SPACING.lg,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.lg,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.card,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flex: 1 },
}));
