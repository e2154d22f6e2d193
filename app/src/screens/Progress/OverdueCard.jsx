import { buildOverdueAgeFilter, buildOverdueFilter } from '@crewdue/domain/progress/drillDown';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon, IconDisc } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { formatCount } from '../../utils/textFormats.js';
import { FigureTiles } from './FigureTiles.jsx';
import { LongestOverdueList } from './LongestOverdueList.jsx';
import { OVERDUE_AGE_LABELS } from './progressFormats.js';
import { TaskListLink } from './TaskListLink.jsx';

const AGE_LIST_TITLES = ['Overdue up to a day', 'Overdue 1 to 7 days', 'Overdue more than a week'];

export const OverdueCard = memo(function OverdueCard({ progress, filter }) {
    const overdueCount = progress.total.overdue_count;
    if (overdueCount === 0) {
        return (
            <Card style={styles.emptyCard}>
                <IconDisc name="check" tone="success" />
                <AppText role="heading" aria-level={2} variant="heading" style={styles.emptyTitle}>
                    Nothing is overdue
                </AppText>
            </Card>
        );
    }

    const ageFigures = progress.overdue_by_age.map((ageRange, index) => ({
        label: OVERDUE_AGE_LABELS[index],
        count: ageRange.overdue_count,
        tone: ageRange.overdue_count > 0 ? 'error' : 'muted',
        title: AGE_LIST_TITLES[index],
        filter: buildOverdueAgeFilter(filter, ageRange),
    }));
    const totalLink = (
        <TaskListLink
            title="Overdue"
            filter={buildOverdueFilter(filter, progress.generated_at)}
            label={`Overdue: ${formatCount(overdueCount)}`}
            style={styles.totalLink}
        >
            <AppText variant="title" color="danger">
                {formatCount(overdueCount)}
            </AppText>
            <AppIcon name="chevron-right" />
        </TaskListLink>
    );
    return (
        <Card role="group" aria-label="Overdue" title="Overdue" accessory={totalLink}>
            <FigureTiles figures={ageFigures} />
            <LongestOverdueList filter={filter} overdueCount={overdueCount} />
        </Card>
    );
});

const styles = StyleSheet.create({
    emptyCard: { flexDirection: 'row', alignItems: 'center' },
    emptyTitle: { flex: 1 },
    totalLink: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2, marginVertical: -10 },
});
