import { computePercentOnTime } from '@crewdue/domain/progress/counts';
import { buildOnTimeFilter, buildOverdueFilter, buildWeekFilter } from '@crewdue/domain/progress/drillDown';
import { computePace } from '@crewdue/domain/progress/pace';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { formatCount } from '../../utils/textFormats.js';
import { formatPercent, getPaceTrend } from './progressFormats.js';
import { TaskListLink } from './TaskListLink.jsx';

function describeOverdueAssignees({ total, by_member: memberCounts }) {
    if (total.overdue_count === 0) {
        return 'No open task is late';
    }
    const overdueCounts = memberCounts.filter((counts) => counts.overdue_count > 0);
    const maxCount = overdueCounts.reduce((max, counts) => Math.max(max, counts.overdue_count), 0);
    const topCounts = overdueCounts.filter((counts) => counts.overdue_count === maxCount);
    if (topCounts.length !== 1) {
        return `With ${formatCount(overdueCounts.length)} people`;
    }
    return `${overdueCounts.length === 1 ? 'With' : 'Most with'} ${topCounts[0].display_name}`;
}

function Highlight({ icon, color = 'text', headline, detail, ...linkProps }) {
    return (
        <TaskListLink {...linkProps} label={`${headline}. ${detail}`} style={styles.link}>
            <View style={styles.headlineRow}>
                <AppIcon name={icon} size={15} color={color} />
                <AppText variant="bodyStrong" color={color} style={styles.headline}>
                    {headline}
                </AppText>
            </View>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {detail}
            </AppText>
        </TaskListLink>
    );
}

/** What is late and with whom, whether the pace is rising, and how much was finished on time. */
export function Highlights({ progress, filter }) {
    const { total } = progress;
    const hasOverdueTasks = total.overdue_count > 0;
    const pace = computePace(progress.by_week);
    const trend = getPaceTrend(pace);
    return (
        <>
            <Highlight
                icon={hasOverdueTasks ? 'alert-circle' : 'check-circle'}
                color={hasOverdueTasks ? 'danger' : 'success'}
                headline={`${formatCount(total.overdue_count)} overdue`}
                detail={describeOverdueAssignees(progress)}
                title="Overdue"
                filter={buildOverdueFilter(filter, progress.generated_at)}
            />
            {pace.lastWeek.done_count + pace.precedingWeek.done_count > 0 && (
                <Highlight
                    icon={trend.icon}
                    color={trend.color}
                    headline={trend.label}
                    detail={`${formatCount(pace.lastWeek.done_count)} done last week${filter.due_from ? ', any due date' : ''}`}
                    title="Done last week"
                    filter={buildWeekFilter(filter, pace.lastWeek)}
                />
            )}
            {total.done_count > 0 && (
                <Highlight
                    icon="clock"
                    headline={`${formatPercent(computePercentOnTime(total))} on time`}
                    detail={`${formatCount(total.on_time_count)} of ${formatCount(total.done_count)} finished`}
                    title="Finished on time"
                    filter={buildOnTimeFilter(filter)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    link: { justifyContent: 'center' },
    headlineRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    headline: { flexShrink: 1 },
});
