import { sql } from '../database/sql.js';
import { AlreadyExistsError } from '../errors.js';

export async function listProjects(database, organisationId) {
    const { rows } = await database.query(sql`
        SELECT id, name, archived FROM projects WHERE org_id = ${organisationId} ORDER BY name COLLATE "und-x-icu"`);
    return rows;
}

/** Returns the id of the project that `name` names, which is created if there is none. */
export async function findOrInsertProject(transaction, organisationId, name) {
    // Two statements: only a new snapshot sees the row of a simultaneous insert that this one waited for.
    transaction.enqueueStatement(sql`
        INSERT INTO projects (org_id, name) VALUES (${organisationId}, ${name}) ON CONFLICT DO NOTHING`);
    const { rows } = await transaction.query(sql`
        SELECT id FROM projects
        WHERE org_id = ${organisationId} AND fold_project_name(name) = fold_project_name(${name})`);
    // No row means that the project was renamed between the two statements.
    return rows[0]?.id ?? findOrInsertProject(transaction, organisationId, name);
}

/** Returns the updated project, or null if the organisation has none with `projectId`. */
export async function updateProject(database, organisationId, projectId, { name, archived }) {
    try {
        const { rows } = await database.query(sql`
            WITH patched AS (
                SELECT id, coalesce(${name}, name) AS name, coalesce(${archived}, archived) AS archived
                FROM projects
                WHERE org_id = ${organisationId} AND id = ${projectId}
                FOR NO KEY UPDATE
            ), updated AS (
                UPDATE projects SET name = patched.name, archived = patched.archived
                FROM patched
                WHERE projects.id = patched.id
                    AND (projects.name, projects.archived) <> (patched.name, patched.archived)
            )
            SELECT id, name, archived FROM patched`);
        return rows[0] ?? null;
    } catch (error) {
        if (error.constraint === 'projects_name_key') {
            throw new AlreadyExistsError('name is used by another project', { name: 'name_taken' });
        }
        throw error;
    }
}
