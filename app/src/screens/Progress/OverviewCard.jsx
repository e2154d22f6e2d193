import { countAllTasks } from '@crewdue/domain/progress/counts';
import { buildUncancelledFilter } from '@crewdue/domain/progress/drillDown';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { SPACING } from '../../constants/layout.js';
import { CompletionRing } from './CompletionRing.jsx';
import { Highlights } from './Highlights.jsx';
import { describeSelection, formatDoneRatio, formatPercent } from './progressFormats.js';
import { StaleFiguresNotice } from './StaleFiguresNotice.jsx';
import { StateBar } from './StateBar.jsx';
import { StateCounts } from './StateCounts.jsx';
import { TaskListLink } from './TaskListLink.jsx';
import { useProgressFilters } from './useProgressView.js';

function NoTasksPrompt() {
    const navigation = useNavigation();
    const { activeFilterCount, clearFilters } = useProgressFilters();
    const isFiltered = activeFilterCount > 0;
    return (
        <View style={styles.prompt}>
            <AppText variant="bodyStrong">{isFiltered ? 'No tasks match' : 'No tasks yet'}</AppText>
            <AppButton
                variant="secondary"
                label={isFiltered ? 'Clear filters' : 'New task'}
                onPress={isFiltered ? clearFilters : () => navigation.navigate('TaskEditor')}
            />
        </View>
    );
}

export const OverviewCard = memo(function OverviewCard({ progress, view, fetchedAt, hasRefreshFailed }) {
    const { total } = progress;
    const { filter } = view;
    const hasTasks = countAllTasks(total) > 0;
    return (
        <Card role="group" aria-label="Overview">
            <ChipRow>
                {view.project?.archived && <Chip icon="archive" label="Archived" />}
                <AppText variant="captionMedium" color="textSecondary" style={styles.selection}>
                    {describeSelection(view, 'you')}
                </AppText>
            </ChipRow>
            <StaleFiguresNotice fetchedAt={fetchedAt} hasRefreshFailed={hasRefreshFailed} />
            <View style={styles.columns}>
                <TaskListLink
                    title="Open and done tasks"
                    filter={buildUncancelledFilter(filter)}
                    label={`${formatPercent(total.percent_done)}, ${formatDoneRatio(total)}`}
                    style={styles.completion}
                >
                    <CompletionRing percent={total.percent_done} />
                    <AppText variant="captionMedium" style={styles.doneRatio}>
                        {formatDoneRatio(total)}
                    </AppText>
                </TaskListLink>
                <View style={styles.highlights}>
                    {hasTasks ? <Highlights progress={progress} filter={filter} /> : <NoTasksPrompt />}
                </View>
            </View>
            {hasTasks && (
                <View style={styles.states}>
                    <StateBar counts={total} />
                    <StateCounts counts={total} filter={filter} />
                </View>
            )}
        </Card>
    );
});

const styles = StyleSheet.create({
    selection: { flexShrink: 1 },
    columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    completion: { flexGrow: 1, flexBasis: 104, alignItems: 'center', gap: SPACING.sm },
    doneRatio: { textAlign: 'center' },
    highlights: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
    prompt: { alignItems: 'flex-start', gap: SPACING.sm },
    states: { gap: SPACING.sm, marginBottom: -SPACING.xs },
});
