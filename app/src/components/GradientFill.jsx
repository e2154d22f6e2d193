import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../hooks/useTheme.js';

// Horizontal, so that the fixed header bar and the scrolling backdrop below it have the same colour at their boundary.
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

/** Fills its parent with the gradient token `gradient`. */
export const GradientFill = memo(function GradientFill({ gradient = 'buttonGradient', style }) {
    const colors = useColors();
    return (
        <LinearGradient
            colors={colors[gradient]}
            start={GRADIENT_START}
            end={GRADIENT_END}
            style={[styles.fill, style]}
        />
    );
});

const styles = StyleSheet.create({
    fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
