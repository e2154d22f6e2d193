import { ActivityIndicator } from 'react-native-paper';
import { RADII, SPACING } from '../constants/layout.js';
import { createStylesHook, useColors } from '../hooks/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { GradientFill } from './GradientFill.jsx';
import { Touchable } from './Touchable.jsx';

const LABEL_COLORS = { primary: 'onGradient', secondary: 'primary', text: 'primary', danger: 'danger' };

/** `variant` is primary (one per screen), secondary, text or danger. */
export function AppButton({ label, icon, variant = 'primary', isBusy = false, disabled, style, ...touchableProps }) {
    const styles = useStyles();
    const colors = useColors();
    const labelColor = LABEL_COLORS[variant];
    return (
        <Touchable
            {...touchableProps}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[styles.base, styles[variant], style]}
        >
            {variant === 'primary' && <GradientFill />}
            {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[labelColor]} />}
            {icon && !isBusy && <AppIcon name={icon} color={labelColor} />}
            <AppText variant="bodyStrong" color={labelColor} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = createStylesHook((colors) => ({
    base: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.md,
        overflow: 'hidden',
    },
    primary: { minHeight: 48, backgroundColor: colors.buttonGradient[0] },
    secondary: { backgroundColor: colors.primaryMuted },
    text: { paddingHorizontal: SPACING.sm },
    danger: { borderWidth: 1.5, borderColor: colors.danger },
    label: { flexShrink: 1, textAlign: 'center' },
}));
