import { TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/layout.js';
import { FONT_FAMILIES } from '../constants/typography.js';
import { createStylesHook, useColors } from '../hooks/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { IconButton } from './IconButton.jsx';

/** `label` is both the accessible name and the placeholder. */
export function SearchInput({ label, value, onChangeText, style, ...inputProps }) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View style={[styles.box, style]}>
            <AppIcon name="search" />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.textSecondary}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
                {...inputProps}
            />
            {value !== '' && (
                <IconButton icon="x" label="Clear search" color="textSecondary" onPress={() => onChangeText('')} />
            )}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.md,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: RADII.md,
        backgroundColor: colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 0,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: 14,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}));
