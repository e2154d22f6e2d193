import { RADII, SPACING } from '../../constants/layout.js';
import { createStylesHook } from '../../hooks/useTheme.js';

/** The bordered box that text inputs and select buttons share. */
export const useInputStyles = createStylesHook((colors) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 48,
        borderWidth: 1.5,
        borderColor: colors.inputBorder,
        borderRadius: RADII.md,
        backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger },
    padding: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
}));
