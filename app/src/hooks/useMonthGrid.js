import { getDayRange, listMonthGridDays } from '@crewdue/domain/calendar/days';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo } from 'react';
import { useSession } from './useSession.js';

/** Returns the `days` of the grid for the month of `date`, and the list filters that select all of their items. */
export function useMonthGrid(date) {
    const weekStartDay = useSession().organisation.week_start_day;
    const monthStartMs = startOfMonth(date).getTime();
    return useMemo(() => {
        const days = listMonthGridDays(monthStartMs, weekStartDay);
        const { start_at: startAt, end_at: endAt } = getDayRange(days[0], days.at(-1));
        return {
            days,
            meetingFilter: { overlap_from: startAt, overlap_to: endAt },
            taskFilter: { scope: 'own', due_from: startAt, due_to: endAt },
        };
    }, [monthStartMs, weekStartDay]);
}
