import { buildAgendasByDay } from '@crewdue/domain/calendar/agenda';
import { useMemo } from 'react';
import { useMeetingList } from '../../hooks/useMeetings.js';
import { useMonthGrid } from '../../hooks/useMonthGrid.js';
import { useTaskList } from '../../hooks/useTasks.js';

/** Loads the member's own meetings and tasks for the month of `date`. `status` is 'ready' once both lists are complete. */
export function useMonthAgendas(date, member) {
    const { days, meetingFilter, taskFilter } = useMonthGrid(date);
    const { items: meetings, status: meetingStatus } = useMeetingList(meetingFilter);
    const { items: tasks, status: taskStatus } = useTaskList(taskFilter, { loadAll: true });
    const agendasByDay = useMemo(() => buildAgendasByDay({ meetings, tasks }, member), [meetings, tasks, member]);
    return { days, agendasByDay, status: meetingStatus === 'ready' ? taskStatus : meetingStatus };
}
