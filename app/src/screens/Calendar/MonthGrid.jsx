import { getDayAgenda } from '@crewdue/domain/calendar/agenda';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout.js';
import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/typography.js';
import { DayCell } from './DayCell.jsx';
import { DayDot } from './DayDot.jsx';

function splitWeeks(days) {
    return Array.from({ length: days.length / daysInWeek }, (_, index) =>
        days.slice(index * daysInWeek, (index + 1) * daysInWeek),
    );
}

function GridCaption(textProps) {
    return (
        <AppText
            {...textProps}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        />
    );
}

/** The month of `selectedDay`. Another month opens on its first day, or on today if it contains it. */
export const MonthGrid = memo(function MonthGrid({ days, agendasByDay, selectedDay, now, onSelectDay }) {
    const weeks = splitWeeks(days);

    function shiftMonth(monthCount) {
        const monthStart = startOfMonth(addMonths(selectedDay, monthCount));
        onSelectDay(isSameMonth(monthStart, now) ? now : monthStart);
    }

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <IconButton icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
                <AppText role="heading" aria-level={2} aria-live="polite" variant="heading" style={styles.column}>
                    {format(selectedDay, 'MMMM yyyy')}
                </AppText>
                <IconButton icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
            </View>
            <View aria-hidden style={styles.row}>
                {weeks[0].map((day) => (
                    <GridCaption key={day.getDay()} style={styles.column}>
                        {format(day, 'EEE')}
                    </GridCaption>
                ))}
            </View>
            <View role="radiogroup" aria-label="Day">
                {weeks.map((week, weekIndex) => (
                    <View key={weekIndex} style={styles.row}>
                        {week.map((day) => {
                            const { meetingCount, taskCount } = getDayAgenda(agendasByDay, day);
                            return (
                                <DayCell
                                    key={day.getDay()}
                                    day={day}
                                    meetingCount={meetingCount}
                                    taskCount={taskCount}
                                    isSelected={isSameDay(day, selectedDay)}
                                    isToday={isSameDay(day, now)}
                                    isInMonth={isSameMonth(day, selectedDay)}
                                    onSelect={onSelectDay}
                                />
                            );
                        })}
                    </View>
                ))}
            </View>
            <View aria-hidden style={[styles.row, styles.legend]}>
                <DayDot type="meeting" />
                <GridCaption style={styles.firstLegendLabel}>Meetings</GridCaption>
                <DayDot type="task" />
                <GridCaption>Tasks due</GridCaption>
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    // On a narrow phone the card extends into the gutter, so that each day keeps its full touch target.
    card: {
        alignSelf: 'center',
        width: '100%',
        minWidth: daysInWeek * MIN_TOUCH_SIZE + 2,
        gap: SPACING.xs,
        paddingHorizontal: 0,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.sm,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    column: { flex: 1, textAlign: 'center' },
    legend: { justifyContent: 'center', gap: 6 },
    firstLegendLabel: { marginRight: SPACING.md },
});
