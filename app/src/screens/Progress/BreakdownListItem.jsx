import { countAllTasks } from '@crewdue/domain/progress/counts';
import { buildOverdueFilter } from '@crewdue/domain/progress/drillDown';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, IconDisc } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip } from '../../components/Chip.jsx';
import { MemberAvatar } from '../../components/MemberAvatar.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { SPACING } from '../../constants/layout.js';
import { formatCount } from '../../utils/textFormats.js';
import { formatDoneRatio, formatPercent } from './progressFormats.js';
import { StateBar } from './StateBar.jsx';
import { StateCounts } from './StateCounts.jsx';
import { TaskListLink } from './TaskListLink.jsx';

const ROW_ICON_SIZE = 36;

function RowIcon({ row: { member, counts, statusLabel } }) {
    if (member) {
        return <MemberAvatar member={member} size={ROW_ICON_SIZE} />;
    }
    if (counts.project_id && !statusLabel) {
        return <IconDisc name="folder" size={ROW_ICON_SIZE} />;
    }
    return <IconDisc name={statusLabel ? 'archive' : 'inbox'} tone="muted" size={ROW_ICON_SIZE} />;
}

/** A project's or member's card. Its heading opens that Progress view, and each count opens its tasks. */
export const BreakdownListItem = memo(function BreakdownListItem({ row, generatedAt }) {
    const navigation = useNavigation();
    const { name, counts, filter, statusLabel } = row;
    const hasTasks = countAllTasks(counts) > 0;
    const percentText = formatPercent(counts.percent_done);
    const caption = [statusLabel, hasTasks ? formatDoneRatio(counts) : 'No tasks'].filter(Boolean).join(' · ');
    const overdueLabel = `${formatCount(counts.overdue_count)} overdue`;

    function openRowView() {
        navigation.navigate('ProgressDetail', { project_id: filter.project_id, assignee_id: filter.assignee_id });
    }

    return (
        <Card testID="breakdown-list-item" role="group" aria-label={name} style={styles.card}>
            <Touchable aria-label={`${name}, ${caption}, ${percentText}`} onPress={openRowView} style={styles.row}>
                <RowIcon row={row} />
                <View style={styles.flexible}>
                    <AppText variant="bodyStrong" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                        {caption}
                    </AppText>
                </View>
                <AppText variant="heading">{percentText}</AppText>
                <AppIcon name="chevron-right" style={styles.chevron} />
            </Touchable>
            {hasTasks && (
                <>
                    <View style={styles.row}>
                        <StateBar counts={counts} style={styles.flexible} />
                        <TaskListLink
                            title="Overdue"
                            filter={buildOverdueFilter(filter, generatedAt)}
                            label={overdueLabel}
                            style={styles.overdueLink}
                        >
                            <Chip label={overdueLabel} tone={counts.overdue_count > 0 ? 'error' : 'muted'} />
                        </TaskListLink>
                    </View>
                    <StateCounts counts={counts} filter={filter} />
                </>
            )}
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    flexible: { flex: 1 },
    chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
    overdueLink: { justifyContent: 'center' },
});
