import { View } from 'react-native';
import { GUTTER, RADII, SPACING } from '../constants/layout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { GradientFill } from './GradientFill.jsx';

const CARD_OVERLAP = 44;
// iOS scrolls past the top during pull to refresh; the gradient extends upwards to cover that area.
const OVERSCROLL_HEIGHT = 600;

/** The scrolling part of the gradient header. It holds `children`, and the next sibling overlaps its lower edge. */
export function HeaderBackdrop({ children }) {
    const styles = useStyles();
    return (
        <View style={children ? styles.filledBackdrop : styles.emptyBackdrop}>
            <View style={styles.background}>
                <GradientFill gradient="headerGradient" />
                {children && <View style={styles.circle} />}
            </View>
            {children}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    emptyBackdrop: { height: SPACING.xs },
    filledBackdrop: { paddingBottom: SPACING.md },
    background: {
        position: 'absolute',
        top: -OVERSCROLL_HEIGHT,
        right: -GUTTER,
        bottom: -CARD_OVERLAP,
        left: -GUTTER,
        borderBottomLeftRadius: RADII.xxl,
        borderBottomRightRadius: RADII.xxl,
        backgroundColor: colors.headerGradient[0],
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    circle: {
        position: 'absolute',
        bottom: -28,
        left: -32,
        width: 100,
        height: 100,
        borderRadius: RADII.pill,
        backgroundColor: colors.headerCircle,
    },
}));
