import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { foldProjectName } from '@crewdue/domain/projects/rules';
import { foldSearchText } from '@crewdue/domain/text';
import { insertTask } from '../../support/taskFixtures.js';
import { startTaskTestServer } from './taskTestServer.js';

const { testServer, members, readTask } = await startTaskTestServer();
const { creator, assignee, admin, foreignAdmin } = members;
const { pool } = testServer;

describe('SQL text functions', () => {
    // Latin to Thai, punctuation, kana, some Hangul and presentation forms: blocks that are stable across the Unicode
    // versions of Node.js and PostgreSQL.
    const codePointRanges = [
        [0x1, 0x6ff],
        [0x900, 0xe7f],
        [0x1e00, 0x218f],
        [0x3000, 0x30ff],
        [0xac00, 0xac40],
        [0xfb00, 0xffef],
    ];
    const texts = codePointRanges.flatMap(([first, last]) =>
        Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)).map(
            (character) => `${character}A${character} ${character}`,
        ),
    );

    for (const [sqlFunction, foldText] of [
        ['fold_search_text', foldSearchText],
        ['fold_project_name', foldProjectName],
    ]) {
        it(`${sqlFunction} equals ${foldText.name}, also in the C locale`, async () => {
            const { rows } = await pool.query(
                `SELECT text, ${sqlFunction}(text COLLATE "C") AS folded FROM unnest($1::text[]) AS text`,
                [texts],
            );
            assert.equal(rows.length, texts.length);
            assert.deepEqual(
                rows.filter(({ text, folded }) => folded !== foldText(text)),
                [],
            );
        });
    }
});

describe('changes made by SQL', () => {
    it('to task_assignees reach assignee_ids', async () => {
        const task = await insertTask(testServer, { creator_id: creator.id, assignee_ids: [assignee.id, admin.id] });
        const otherTask = await insertTask(testServer, { creator_id: creator.id });

        await pool.query('UPDATE task_assignees SET task_id = $1 WHERE member_id = $2', [otherTask.id, admin.id]);
        assert.deepEqual((await readTask(task)).assignee_ids, [assignee.id]);
        assert.deepEqual((await readTask(otherTask)).assignee_ids, [creator.id, admin.id].sort());

        await pool.query('DELETE FROM task_assignees WHERE member_id = $1', [admin.id]);
        assert.deepEqual((await readTask(otherTask)).assignee_ids, [creator.id]);
    });

    it('can add an edited event without changes', async () => {
        const task = await insertTask(testServer, { creator_id: creator.id });
        await pool.query("INSERT INTO task_events (task_id, actor_id, kind) VALUES ($1, $2, 'edited')", [
            task.id,
            creator.id,
        ]);
        assert.deepEqual((await readTask(task)).events[0].changes, {});
    });

    const violations = {
        tasks_title_check: { title: '' },
        tasks_state_check: { state: 'open' },
        tasks_due_after_start: { start_at: '2030-01-01T00:00:00Z', due_at: '2030-01-01T00:00:00Z' },
        tasks_completed_when_done: { state: 'done', completed_at: null },
        tasks_org_id_creator_id_fkey: { creator_id: foreignAdmin.id },
        task_assignees_same_organisation: { assignee_ids: [assignee.id, foreignAdmin.id] },
    };
    for (const [constraint, fields] of Object.entries(violations)) {
        it(`cannot violate ${constraint}`, async () => {
            await assert.rejects(insertTask(testServer, { creator_id: creator.id, ...fields }), { constraint });
        });
    }
});
