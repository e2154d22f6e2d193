import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout.js';
import { FONT_FAMILIES } from '../../constants/typography.js';
import { createStylesHook, useColors } from '../../hooks/useTheme.js';
import { FieldFrame } from './FieldFrame.jsx';
import { useInputStyles } from './useInputStyles.js';

/** A text input with its label and error. `accessory` is rendered inside the box; other props go to TextInput. */
export function LabeledInput({
    label,
    isLabelHidden = false,
    isOptional,
    error,
    warning,
    accessory,
    onFocus,
    onBlur,
    style,
    ...inputProps
}) {
    const styles = useStyles();
    const inputStyles = useInputStyles();
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldFrame label={isLabelHidden ? null : label} isOptional={isOptional} error={error} warning={warning}>
            <View style={[inputStyles.box, isFocused && inputStyles.focusedBox, error && inputStyles.invalidBox]}>
                <TextInput
                    // iOS moves a multiline input above the keyboard only if the input itself does not scroll.
                    scrollEnabled={!inputProps.multiline}
                    {...inputProps}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={colors.textSecondary}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, inputStyles.padding, inputProps.multiline && styles.multilineInput, style]}
                />
                {accessory}
            </View>
        </FieldFrame>
    );
}

const useStyles = createStylesHook((colors) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: 14,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    multilineInput: { minHeight: 84, textAlignVertical: 'top' },
}));
