import { buildStateFilter } from '@crewdue/domain/progress/drillDown';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { RADII, SPACING } from '../../constants/layout.js';
import { TASK_STATE_CHIPS } from '../../constants/taskLabels.js';
import { useColors } from '../../hooks/useTheme.js';
import { formatCount } from '../../utils/textFormats.js';
import { DISPLAYED_STATES } from './progressFormats.js';
import { TaskListLink } from './TaskListLink.jsx';

/** The count of each state among the tasks of `filter`. It is also the legend of StateBar. */
export function StateCounts({ counts, filter }) {
    const { taskStates } = useColors();
    return (
        <View style={styles.row}>
            {DISPLAYED_STATES.map((state) => {
                const { label } = TASK_STATE_CHIPS[state];
                const countText = formatCount(counts[`${state}_count`]);
                return (
                    <TaskListLink
                        key={state}
                        title={label}
                        filter={buildStateFilter(filter, state)}
                        label={`${label}: ${countText}`}
                        style={styles.link}
                    >
                        <View style={styles.countRow}>
                            <View style={[styles.dot, { backgroundColor: taskStates[state] }]} />
                            <AppText variant="bodyStrong">{countText}</AppText>
                        </View>
                        <AppText variant="caption" color="textSecondary">
                            {label}
                        </AppText>
                    </TaskListLink>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 2 },
    link: { justifyContent: 'center' },
    countRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
