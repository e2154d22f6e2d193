import { describeSelection } from './progressFormats.js';

const VIEW = { duePeriod: 'any', organisation: { name: 'Northgate' }, assigneeName: 'Ben' };

test.each([
    [true, {}, 'All tasks in Northgate'],
    [true, { project_id: 'none' }, 'All tasks without a project'],
    [true, { project_id: 'fit-out', assignee_id: 'ben' }, 'All tasks in this project assigned to Ben'],
    [true, { scope: 'assigned' }, 'Tasks assigned to you'],
    [false, {}, 'Tasks assigned to or created by you'],
    [false, { project_id: 'fit-out' }, 'Tasks in this project assigned to or created by you'],
    [false, { assignee_id: 'ben' }, 'Tasks assigned to Ben and also assigned to or created by you'],
    [false, { assignee_id: 'viewer' }, 'All tasks assigned to you'],
    [false, { assignee_id: 'viewer', scope: 'created' }, 'Tasks assigned to you and also created by you'],
])('describeSelection with is_admin %s and the filter %j is "%s"', (isAdmin, filter, expectedText) => {
    const viewer = { id: 'viewer', is_admin: isAdmin };

    expect(describeSelection({ ...VIEW, viewer, filter }, 'you')).toBe(expectedText);
});
