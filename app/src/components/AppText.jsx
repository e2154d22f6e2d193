import { StyleSheet, Text } from 'react-native';
import { TEXT_VARIANTS } from '../constants/typography.js';
import { useColors } from '../hooks/useTheme.js';

/** `variant` is a key of TEXT_VARIANTS, and `color` the name of a colour token. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
    const colors = useColors();
    return <Text {...textProps} style={[styles.base, styles[variant], { color: colors[color] }, style]} />;
}

const styles = StyleSheet.create({
    ...TEXT_VARIANTS,
    // In a browser, text in a row does not otherwise shrink below its longest word.
    base: { minWidth: 0 },
});
