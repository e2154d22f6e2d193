import { narrowSuggestions } from '@crewdue/domain/locations/suggestions';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { SPACING } from '../../constants/layout.js';
import { LOCATION_KIND_ICONS } from '../../constants/meetingLabels.js';
import { useLocationSuggestions } from '../../hooks/useLocations.js';
import { createStylesHook } from '../../hooks/useTheme.js';

const MAX_VISIBLE_SUGGESTION_COUNT = 6;

export function LocationSuggestionList({ typedText, onSelect, onLayout }) {
    const styles = useStyles();
    const suggestions = narrowSuggestions(useLocationSuggestions(), typedText).slice(0, MAX_VISIBLE_SUGGESTION_COUNT);
    if (suggestions.length === 0) {
        return null;
    }
    return (
        <View role="group" aria-label="Suggestions" onLayout={onLayout} style={styles.list}>
            {suggestions.map((suggestion, index) => (
                <Touchable
                    key={suggestion.suggestionKey}
                    onPress={() => onSelect(suggestion)}
                    style={[styles.row, index > 0 && styles.dividedRow]}
                >
                    <AppIcon name={LOCATION_KIND_ICONS[suggestion.kind]} size={16} color="accent" />
                    <AppText numberOfLines={2} style={styles.text}>
                        {suggestion.location}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    list: { marginVertical: -SPACING.sm },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 6,
    },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
    text: { flex: 1 },
}));
