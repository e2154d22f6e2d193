import { countAllTasks } from '@crewdue/domain/progress/counts';
import { buildStateFilter } from '@crewdue/domain/progress/drillDown';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { RADII, SPACING } from '../../constants/layout.js';
import { TASK_STATE_CHIPS } from '../../constants/taskLabels.js';
import { useColors } from '../../hooks/useTheme.js';
import { formatCount } from '../../utils/textFormats.js';
import { DISPLAYED_STATES } from './progressFormats.js';
import { TaskListLink } from './TaskListLink.jsx';

// Counts of five digits do not fit one row at 320 points.
const MIN_TWO_ROW_TASK_COUNT = 10_000;

/** The count of each state among the tasks of `filter`. It is also the legend of StateBar. */
export function StateCounts({ counts, filter }) {
    const { taskStates } = useColors();
    const hasTwoRows = countAllTasks(counts) >= MIN_TWO_ROW_TASK_COUNT;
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
                        style={[styles.link, hasTwoRows && styles.halfWidthLink]}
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
    halfWidthLink: { width: '49%' },
    countRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
