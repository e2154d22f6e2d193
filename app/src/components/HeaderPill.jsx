import { View } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** A text button on the gradient header. */
export function HeaderPill({ label, icon, ...touchableProps }) {
    const styles = useStyles();
    return (
        <Touchable {...touchableProps} style={styles.target}>
            <View style={styles.pill}>
                {icon && <AppIcon name={icon} size={15} color="onGradient" />}
                <AppText variant="captionMedium" color="onGradient" style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const useStyles = createStylesHook((colors) => ({
    target: { justifyContent: 'center', maxWidth: '100%' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: 14,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.xl,
        backgroundColor: colors.headerControl,
    },
    label: { flexShrink: 1 },
}));
