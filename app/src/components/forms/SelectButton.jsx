import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { AppIcon } from '../AppIcon.jsx';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../Touchable.jsx';
import { useInputStyles } from './useInputStyles.js';

/** An input-like button that opens a picker. Its accessible name is "`label`: `value`". */
export function SelectButton({
    label,
    value,
    placeholder,
    icon,
    leading,
    hasChevron = true,
    isInvalid,
    onPress,
    style,
}) {
    const inputStyles = useInputStyles();

    function openPicker() {
        Keyboard.dismiss();
        onPress();
    }

    return (
        <Touchable
            aria-label={`${label}: ${value ?? placeholder}`}
            onPress={openPicker}
            style={[inputStyles.box, styles.button, isInvalid && inputStyles.invalidBox, style]}
        >
            {leading ?? (icon && <AppIcon name={icon} size={16} color="accent" />)}
            <AppText color={value == null ? 'textSecondary' : 'text'} numberOfLines={2} style={styles.value}>
                {value ?? placeholder}
            </AppText>
            {hasChevron && <AppIcon name="chevron-down" />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 6 },
    value: { flexGrow: 1, flexShrink: 1 },
});
