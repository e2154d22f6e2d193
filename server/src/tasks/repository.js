import { sql } from '../database/sql.js';
import { AlreadyExistsError, ValidationError } from '../errors.js';
import { EVENT_LIST_JSON, buildEventInsert, parseEvent } from './eventRepository.js';
import { buildTaskCondition } from './filter.js';

export const TASK_COLUMNS = sql`
    id, project_id, title, description, creator_id, array_to_json(assignee_ids) AS assignee_ids, start_at, due_at,
    priority, state, completed_at, updated_at`;

export async function findTaskWithEvents(database, actor, taskId) {
    const { rows } = await database.query(sql`
        SELECT ${TASK_COLUMNS}, ${EVENT_LIST_JSON} AS events
        FROM tasks
        WHERE id = ${taskId} AND ${buildTaskCondition(actor)}`);
    return rows.length === 0 ? null : { ...rows[0], events: rows[0].events.map(parseEvent) };
}

/** Returns the task, locked until the transaction ends, or null if `actor` cannot open it. */
export async function lockTask(transaction, actor, taskId) {
    const { rows } = await transaction.query(sql`
        SELECT ${TASK_COLUMNS} FROM tasks WHERE id = ${taskId} AND ${buildTaskCondition(actor)} FOR NO KEY UPDATE`);
    return rows[0] ?? null;
}

function translateConstraintError(error, task) {
    switch (error.constraint) {
        case 'tasks_pkey':
            return new AlreadyExistsError(`A task with id ${task.id} already exists`);
        case 'tasks_org_id_project_id_fkey':
            return new ValidationError(`project_id ${task.project_id} is not a project of the organisation`, {
                project_id: 'project_not_found',
            });
        default:
            return error;
    }
}

/**
 * In one statement, runs `taskWrite`, inserts `event` and adds the assignees, who must be active members. `taskWrite`
 * is a WITH list that defines `written_task (id, org_id)`.
 */
async function writeTask(transaction, taskWrite, { task, event, addedAssigneeIds }) {
    const statement = sql`
        WITH ${taskWrite}, inserted_event AS (${buildEventInsert(event)})
        INSERT INTO task_assignees (task_id, member_id)
        SELECT written_task.id, members.id
        FROM written_task JOIN members USING (org_id)
        WHERE members.id = ANY (${addedAssigneeIds}) AND members.active
        RETURNING member_id`;
    const { rows } = await transaction.query(statement).catch((error) => {
        throw translateConstraintError(error, task);
    });
    if (rows.length < addedAssigneeIds.length) {
        const rejectedIds = addedAssigneeIds.filter((id) => !rows.some((row) => row.member_id === id));
        throw new ValidationError(`assignee_ids must be active members, received ${rejectedIds.join(', ')}`, {
            assignee_ids: 'member_unavailable',
        });
    }
}

export function insertTask(transaction, organisationId, task, event) {
    const taskInsert = sql`
        written_task AS (
            INSERT INTO tasks (
                id, org_id, project_id, title, description,
                creator_id, assignee_ids, start_at, due_at, priority,
                state, updated_at
            ) VALUES (
                ${task.id}, ${organisationId}, ${task.project_id}, ${task.title}, ${task.description},
                ${task.creator_id}, ${task.assignee_ids}, ${task.start_at}, ${task.due_at}, ${task.priority},
                ${task.state}, ${task.updated_at}
            )
            RETURNING id, org_id
        )`;
    return writeTask(transaction, taskInsert, { task, event, addedAssigneeIds: task.assignee_ids });
}

export function updateTaskFields(transaction, task, event, { addedIds, removedIds }) {
    const taskUpdate = sql`
        written_task AS (
            UPDATE tasks
            SET project_id = ${task.project_id}, title = ${task.title}, description = ${task.description},
                assignee_ids = ${task.assignee_ids}, start_at = ${task.start_at}, due_at = ${task.due_at},
                priority = ${task.priority}, updated_at = ${task.updated_at}
            WHERE id = ${task.id}
            RETURNING id, org_id
        ), removed_assignees AS (
            DELETE FROM task_assignees WHERE task_id = ${task.id} AND member_id = ANY (${removedIds})
        )`;
    return writeTask(transaction, taskUpdate, { task, event, addedAssigneeIds: addedIds });
}

export function buildStateUpdate(task, event) {
    return sql`
        WITH inserted_event AS (${buildEventInsert(event)})
        UPDATE tasks SET state = ${task.state}, completed_at = ${task.completed_at}, updated_at = ${task.updated_at}
        WHERE id = ${task.id}`;
}

export function buildSoftDelete(taskId, updatedAt) {
    return sql`UPDATE tasks SET deleted = true, updated_at = ${updatedAt} WHERE id = ${taskId}`;
}
