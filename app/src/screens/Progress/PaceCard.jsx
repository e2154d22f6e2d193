import { buildWeekFilter } from '@crewdue/domain/progress/drillDown';
import { computePace } from '@crewdue/domain/progress/pace';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { SPACING } from '../../constants/layout.js';
import { CHART_WEEK_COUNTS } from '../../hooks/useProgress.js';
import { FigureTiles } from './FigureTiles.jsx';
import { formatPaceChange, getPaceTrend, labelWeeks } from './progressFormats.js';
import { WeekList } from './WeekList.jsx';
import { WeeklyChart } from './WeeklyChart.jsx';

const WEEK_COUNT_OPTIONS = CHART_WEEK_COUNTS.map((value) => ({ value, label: `${value} weeks` }));

function listPaceFigures(pace, filter) {
    return [
        ['Average', pace.finishedRange, `Done in ${pace.finishedWeekCount} full weeks`, pace.averageDoneCount],
        ['Week before', pace.precedingWeek, 'Done the week before last'],
        ['Last week', pace.lastWeek, 'Done last week'],
    ].map(([label, range, title, count = range.done_count]) => ({
        label,
        count,
        title,
        tone: 'muted',
        filter: buildWeekFilter(filter, range),
    }));
}

function describeChart(timezone, duePeriod) {
    const sentences = [
        'The average leaves out this week, which is unfinished.',
        duePeriod !== 'any' && `The chart ignores “due this ${duePeriod}”.`,
        timezone !== Intl.DateTimeFormat().resolvedOptions().timeZone && `Weeks follow ${timezone} time.`,
    ];
    return sentences.filter(Boolean).join(' ');
}

export const PaceCard = memo(function PaceCard({ progress, view }) {
    const { filter, duePeriod, weekCount, setWeekCount, organisation } = view;
    const [isListShown, setIsListShown] = useState(false);
    const weeks = labelWeeks(progress.by_week.slice(-weekCount), organisation.week_start_day);
    const pace = computePace(weeks);
    const { icon, color } = getPaceTrend(pace);
    const layoutButton = (
        <IconButton
            icon={isListShown ? 'bar-chart-2' : 'list'}
            label={isListShown ? 'Show as a chart' : 'Show as a list'}
            onPress={() => setIsListShown(!isListShown)}
            style={styles.layoutButton}
        />
    );
    return (
        <Card role="group" aria-label="Done per week" title="Done per week" accessory={layoutButton}>
            <SegmentedControl
                label="Weeks shown"
                options={WEEK_COUNT_OPTIONS}
                value={weekCount}
                onChange={setWeekCount}
            />
            {isListShown ? (
                <WeekList weeks={weeks} filter={filter} />
            ) : (
                <WeeklyChart weeks={weeks} averageCount={pace.averageDoneCount} filter={filter} />
            )}
            <FigureTiles figures={listPaceFigures(pace, filter)} />
            <View style={styles.trend}>
                <AppIcon name={icon} size={15} color={color} />
                <AppText variant="captionMedium" color={color} style={styles.trendText}>
                    Last week: {formatPaceChange(pace)}
                </AppText>
            </View>
            <AppText variant="caption" color="textSecondary">
                {describeChart(progress.timezone, duePeriod)}
            </AppText>
        </Card>
    );
});

const styles = StyleSheet.create({
    layoutButton: { margin: -10 },
    trend: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -SPACING.sm },
    trendText: { flex: 1 },
});
