import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout.js';
import { useColors } from '../../hooks/useTheme.js';
import { DISPLAYED_STATES } from './progressFormats.js';

/** Decorative: StateCounts gives the same counts as text. */
export function StateBar({ counts, style }) {
    const { taskStates } = useColors();
    return (
        <View style={[styles.bar, style]}>
            {DISPLAYED_STATES.filter((state) => counts[`${state}_count`] > 0).map((state) => (
                <View
                    key={state}
                    style={[styles.segment, { flexGrow: counts[`${state}_count`], backgroundColor: taskStates[state] }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
    segment: { minWidth: 3, flexBasis: 0 },
});
