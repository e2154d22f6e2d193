import { create } from 'zustand';

/** A null `selectedDay` follows the current day. The meeting editor selects the day of a meeting that it creates. */
export const useCalendarStore = create(() => ({ selectedDay: null }));

export function selectCalendarDay(selectedDay) {
    useCalendarStore.setState({ selectedDay });
}
