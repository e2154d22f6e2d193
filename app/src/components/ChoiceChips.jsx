import { View } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { toggleValue } from '../utils/toggleValue.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { ChipRow } from './Chip.jsx';
import { Touchable } from './Touchable.jsx';

/** A pressable chip: a one-tap action, or an option of ChoiceChips. */
export function ActionChip({ label, icon, isSelected = false, ...touchableProps }) {
    const styles = useStyles();
    const color = isSelected ? 'onPrimary' : 'text';
    return (
        <Touchable {...touchableProps} style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {icon && <AppIcon name={icon} size={14} color={color} />}
                <AppText variant="captionMedium" color={color} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

/** Selects one of `options` ({ value, label }), or several when `value` is an array. `label` names the group. */
export function ChoiceChips({ label, options, value, onChange }) {
    const styles = useStyles();
    const isMultiple = Array.isArray(value);
    return (
        <ChipRow role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
            {options.map((option) => {
                const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
                return (
                    <ActionChip
                        key={option.label}
                        role={isMultiple ? 'checkbox' : 'radio'}
                        aria-checked={isSelected}
                        label={option.label}
                        icon={isMultiple && isSelected ? 'check' : undefined}
                        isSelected={isSelected}
                        onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
                    />
                );
            })}
        </ChipRow>
    );
}

const useStyles = createStylesHook((colors) => ({
    group: { rowGap: 0, columnGap: 6 },
    target: { justifyContent: 'center', maxWidth: '100%' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        paddingHorizontal: 10,
        paddingVertical: SPACING.sm,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.xl,
        backgroundColor: colors.surfaceMuted,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
}));
