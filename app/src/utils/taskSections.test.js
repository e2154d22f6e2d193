import { insertSectionTitles } from './taskSections.js';

test('insertSectionTitles splits at now and at local midnight', () => {
    const tasks = [
        ['2030-06-03T09:59:59', 'in_progress'],
        ['2030-06-03T10:00', 'todo'],
        ['2030-06-03T23:59', 'todo'],
        ['2030-06-04T00:00', 'todo'],
        ['2030-06-05T00:00', 'todo'],
        ['2030-06-01T00:00', 'done'],
        ['2030-06-09T00:00', 'cancelled'],
    ].map(([localTime, state], id) => ({ id, state, due_at: new Date(localTime).toISOString() }));

    const rows = insertSectionTitles(tasks, new Date('2030-06-03T10:00'));

    expect(rows.map((row) => row.id ?? row).join(' ')).toBe('Overdue 0 Today 1 2 Tomorrow 3 Later 4 Closed 5 6');
});
