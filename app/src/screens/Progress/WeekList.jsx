import { buildWeekFilter } from '@crewdue/domain/progress/drillDown';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { SPACING } from '../../constants/layout.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { formatCount } from '../../utils/textFormats.js';
import { TaskListLink } from './TaskListLink.jsx';

export function WeekLink({ week, filter, ...touchableProps }) {
    return (
        <TaskListLink
            {...touchableProps}
            title={`Done · ${week.label}`}
            filter={buildWeekFilter(filter, week)}
            label={`${week.label}: ${formatCount(week.done_count)} done`}
        />
    );
}

/** The chart as rows, latest first. Unlike its bars, they follow the system font size and have full-size targets. */
export function WeekList({ weeks, filter }) {
    const styles = useStyles();
    return (
        <View>
            {[...weeks].reverse().map((week) => (
                <WeekLink key={week.start_at} week={week} filter={filter} style={styles.row}>
                    <AppText style={styles.label}>{week.label}</AppText>
                    <AppText variant="bodyStrong">{formatCount(week.done_count)}</AppText>
                    <AppIcon name="chevron-right" />
                </WeekLink>
            ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    label: { flex: 1 },
}));
