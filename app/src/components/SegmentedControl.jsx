import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { COMPACT_FONT_SCALE_LIMIT } from '../constants/typography.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** Selects one of `options` ({ value, label }). `label` names the group. */
export const SegmentedControl = memo(function SegmentedControl({ label, options, value, onChange }) {
    const styles = useStyles();
    // In a single row, enlarged labels would break inside words.
    const isWrapping = useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, isWrapping && styles.wrappingTrack]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            <AppText
                                variant="captionMedium"
                                color={isSelected ? 'onPrimary' : 'text'}
                                style={styles.label}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
});

const useStyles = createStylesHook((colors) => ({
    track: { flexDirection: 'row', borderRadius: RADII.md, backgroundColor: colors.border },
    wrappingTrack: { flexWrap: 'wrap' },
    target: { flexGrow: 1, flexShrink: 1, padding: 3 },
    segment: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.md - 3 },
    selectedSegment: { backgroundColor: colors.primary },
    label: { textAlign: 'center' },
}));
