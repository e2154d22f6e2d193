import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listRoutineTasks } from '@crewdue/dev/demo/routineTasks.js';
import { SCRIPTED_TASKS } from '@crewdue/dev/demo/scriptedTasks.js';
import { isSeedingRequired, seedDemoOrganisation } from '@crewdue/dev/demo/seed.js';

import { insertMember } from '../support/memberFixtures.js';
import { createTestServer } from '../support/testServer.js';

test('the demo organisation has its members, projects and tasks, with no history in the future', async (context) => {
    const now = new Date(2027, 2, 10, 0, 5);
    const { pool, config, close } = await createTestServer();
    context.after(close);
    assert.equal(await isSeedingRequired(pool), true);

    await seedDemoOrganisation({ pool, config, now });

    const { rows } = await pool.query(
        `SELECT (SELECT count(*) FROM members WHERE active) AS active_member_count,
            (SELECT count(*) FROM projects) AS project_count,
            (SELECT count(DISTINCT title) FROM tasks) AS task_count,
            (SELECT count(*) FROM tasks WHERE due_at < $1 AND state IN ('todo', 'in_progress')) AS overdue_count,
            (SELECT count(*) FROM task_events WHERE at > $1) AS future_event_count,
            (SELECT count(*) FROM sessions) AS session_count,
            ARRAY(SELECT username FROM members WHERE NOT EXISTS (
                SELECT FROM tasks WHERE members.id = ANY (assignee_ids || creator_id))) AS usernames_without_tasks`,
        [now],
    );
    assert.deepEqual(rows[0], {
        active_member_count: 8,
        project_count: 4,
        task_count: 143,
        overdue_count: 4,
        future_event_count: 0,
        session_count: 0,
        usernames_without_tasks: ['sam'],
    });
    assert.equal(await isSeedingRequired(pool), false);
});

test('a database with a member that is not a demo account is never seeded', async (context) => {
    const testServer = await createTestServer();
    context.after(testServer.close);
    await insertMember(testServer);

    assert.equal(await isSeedingRequired(testServer.pool), false);
});

test("on every day of the week, each demo task's history is in order and before today", () => {
    for (let date = 1; date <= 7; date += 1) {
        for (const { title, created, history = [] } of [
            ...listRoutineTasks(new Date(2027, 2, date)),
            ...SCRIPTED_TASKS,
        ]) {
            const hourOffsets = [created, ...history.map(([time]) => time), [0, 0]].map(
                ([day, hour]) => day * 24 + hour,
            );
            assert.deepEqual(
                hourOffsets,
                hourOffsets.toSorted((left, right) => left - right),
                `${title} on ${date} March`,
            );
        }
    }
});
