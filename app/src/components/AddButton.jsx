import { StyleSheet } from 'react-native';
import { ADD_BUTTON_SIZE, GUTTER, RADII, SHADOWS, SPACING } from '../constants/layout.js';
import { useBottomInset } from '../hooks/useBottomInset.js';
import { AppIcon } from './AppIcon.jsx';
import { GradientFill } from './GradientFill.jsx';
import { Touchable } from './Touchable.jsx';

/** The round + button that floats above the tab bar. */
export function AddButton({ label, onPress }) {
    const bottom = useBottomInset() + SPACING.md;
    return (
        <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
            <GradientFill style={styles.fill} />
            <AppIcon name="plus" size={26} color="onGradient" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: GUTTER,
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
        boxShadow: SHADOWS.floating,
    },
    fill: { borderRadius: ADD_BUTTON_SIZE / 2 },
});
