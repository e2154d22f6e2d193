import { getDayAgenda } from '@crewdue/domain/calendar/agenda';
import { formatDayKey } from '@crewdue/domain/calendar/days';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '../../components/AddButton.jsx';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { EmptyListMessage } from '../../components/EmptyListMessage.jsx';
import { Notice } from '../../components/Notice.jsx';
import { QueryFallback } from '../../components/QueryFallback.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenContent.jsx';
import { TaskListItem } from '../../components/tasks/TaskListItem.jsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout.js';
import { useNextFrameValue } from '../../hooks/useDebouncedValue.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useNow } from '../../hooks/useNow.js';
import { useProjects } from '../../hooks/useProjects.js';
import { useRefreshAll } from '../../hooks/useServerQuery.js';
import { useSession } from '../../hooks/useSession.js';
import { selectCalendarDay, useCalendarStore } from '../../stores/calendarStore.js';
import { MeetingListItem } from './MeetingListItem.jsx';
import { MonthGrid } from './MonthGrid.jsx';
import { useMonthAgendas } from './useMonthAgendas.js';

function getItemType(item) {
    return item.organiser_id ? 'meeting' : 'task';
}

function getItemKey(item) {
    return `${getItemType(item)} ${item.id}`;
}

function selectToday() {
    selectCalendarDay(null);
}

export function CalendarScreen({ navigation }) {
    const { member } = useSession();
    const { membersById } = useMembers();
    const { projectsById } = useProjects();
    const refreshAll = useRefreshAll();
    const now = useNow();
    const selectedDay = useCalendarStore((state) => state.selectedDay) ?? now;
    const { days, agendasByDay, status } = useMonthAgendas(selectedDay, member);
    const agenda = getDayAgenda(agendasByDay, selectedDay);
    const items = useMemo(() => [...agenda.meetings, ...agenda.tasks], [agenda]);
    // The grid paints first, and the day's rows in the next frame.
    const deferredItems = useNextFrameValue(items, []);
    const isToday = isSameDay(selectedDay, now);

    function renderItem({ item }) {
        return getItemType(item) === 'meeting' ? (
            <MeetingListItem meeting={item} member={member} now={now} />
        ) : (
            <TaskListItem task={item} now={now} membersById={membersById} projectsById={projectsById} />
        );
    }

    return (
        <Screen title="Calendar">
            <ScreenList
                data={deferredItems}
                renderItem={renderItem}
                keyExtractor={getItemKey}
                getItemType={getItemType}
                onRefresh={refreshAll}
                ListEmptyComponent={
                    items.length > 0 ? null : (
                        <QueryFallback status={status} onRetry={refreshAll}>
                            <EmptyListMessage
                                icon="calendar"
                                title="Nothing planned"
                                message="Tap + to add a meeting."
                            />
                        </QueryFallback>
                    )
                }
            >
                <MonthGrid
                    days={days}
                    agendasByDay={agendasByDay}
                    selectedDay={selectedDay}
                    now={now}
                    onSelectDay={selectCalendarDay}
                />
                <View style={styles.dayHeading}>
                    <AppText role="heading" aria-level={2} variant="heading" style={styles.dayTitle}>
                        {format(selectedDay, isToday ? "'Today,' d MMMM" : 'EEEE d MMMM')}
                    </AppText>
                    {!isToday && <AppButton variant="text" label="Today" onPress={selectToday} />}
                </View>
                {items.length > 0 && ['offline', 'error'].includes(status) && (
                    <Notice tone="warning" message="This month couldn’t be loaded, so some items may be missing." />
                )}
            </ScreenList>
            <AddButton
                label="New meeting"
                onPress={() => navigation.navigate('MeetingEditor', { dayKey: formatDayKey(selectedDay) })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    dayHeading: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: MIN_TOUCH_SIZE,
        marginVertical: -SPACING.sm,
        paddingLeft: SPACING.xs,
    },
    dayTitle: { flex: 1 },
});
