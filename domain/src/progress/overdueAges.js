import { subHours } from 'date-fns/subHours';

/** Returns the due ranges of tasks that are overdue by up to 24 h, by 24 h to 168 h, and by more. */
export function listOverdueAgeRanges(now) {
    const boundaries = [0, 24, 168].map((hourCount) => subHours(now, hourCount).toISOString());
    return boundaries.map((dueTo, index) => ({ due_from: boundaries[index + 1] ?? null, due_to: dueTo }));
}
