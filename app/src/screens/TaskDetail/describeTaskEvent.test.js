import { describeTaskEvent } from './describeTaskEvent.js';

const CONTEXT = {
    now: new Date('2030-06-03T10:00'),
    membersById: new Map(['Ana', 'Ben', 'Cem'].map((name) => [name, { display_name: name, active: true }])),
    projectsById: new Map([['p', { name: 'Depot' }]]),
};

test('describeTaskEvent gives one line for each change of an edit', () => {
    const changes = {
        project_id: { from: null, to: 'p' },
        priority: { from: 'low', to: 'urgent' },
        start_at: { from: '2030-06-03T09:00', to: null },
        assignee_ids: { from: ['Ana', 'Ben'], to: ['Ben', 'Cem'] },
        description: { from: null, to: 'Text' },
        title: { from: 'Old', to: 'New' },
    };
    expect(describeTaskEvent({ kind: 'edited', changes }, CONTEXT).lines).toEqual([
        'Title: “Old” → “New”',
        'Description added',
        'Assigned: Cem',
        'Unassigned: Ana',
        'Start: Mon 3 Jun 09:00 → None',
        'Priority: Low → Urgent',
        'Project: None → Depot',
    ]);
});

test('describeTaskEvent accepts an imported edit without changes', () => {
    expect(describeTaskEvent({ kind: 'edited' }, CONTEXT)).toMatchObject({ action: 'edited it', lines: [] });
});

test('describeTaskEvent calls leaving done a reopening', () => {
    const event = { kind: 'state_changed', from_state: 'done', to_state: 'in_progress' };
    expect(describeTaskEvent(event, CONTEXT)).toMatchObject({ action: 'reopened it', lines: ['Done → In progress'] });
});

test.each([
    [null, 'done', ['Done']],
    ['todo', 'blocked', []],
])('describeTaskEvent accepts an imported state change from %s to %s', (fromState, toState, expectedLines) => {
    const event = { kind: 'state_changed', from_state: fromState, to_state: toState };
    expect(describeTaskEvent(event, CONTEXT)).toMatchObject({ action: 'changed the state', lines: expectedLines });
});
