import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII, SPACING } from '../constants/layout.js';
import { COMPACT_FONT_SCALE_LIMIT } from '../constants/typography.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AppText } from './AppText.jsx';
import { GradientFill } from './GradientFill.jsx';

/** The fixed part of the gradient header: `leading`, the title and `actions` in a row, then `children`. */
export function HeaderBar({ title, leading, actions, children }) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { paddingTop: top }]}>
            <GradientFill gradient="headerGradient" />
            <View style={styles.circle} />
            <View style={[styles.row, !leading && styles.rowWithoutLeading]}>
                {leading}
                <AppText
                    role="heading"
                    variant={leading ? 'subtitle' : 'counter'}
                    color="onGradient"
                    numberOfLines={2}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    style={styles.title}
                >
                    {title}
                </AppText>
                {actions}
            </View>
            {children}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    bar: { overflow: 'hidden', backgroundColor: colors.headerGradient[0] },
    circle: {
        position: 'absolute',
        right: -30,
        bottom: 2,
        width: 150,
        height: 150,
        borderRadius: RADII.pill,
        backgroundColor: colors.headerCircle,
    },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        minHeight: 64,
        padding: SPACING.sm,
        paddingRight: SPACING.lg,
    },
    rowWithoutLeading: { paddingLeft: GUTTER },
    title: { flex: 1 },
}));
