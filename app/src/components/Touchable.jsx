import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout.js';

/** The base of every control: a button of at least 44 points that dims while pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
    return (
        <Pressable
            {...pressableProps}
            role={role}
            disabled={disabled}
            style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});
