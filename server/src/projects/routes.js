import { projectPatchSchema, projectSchema } from '@crewdue/domain/projects/schemas';
import { idParamsSchema } from '@crewdue/domain/validation/fields';
import { buildListSchema } from '@crewdue/domain/validation/responses';
import { listProjects } from './repository.js';
import { editProject } from './service.js';

export default async function registerProjectRoutes(server) {
    server.get(
        '/projects',
        { schema: { summary: 'List projects', response: { 200: buildListSchema(projectSchema) } } },
        async ({ actor }) => ({ items: await listProjects(server.pool, actor.org_id) }),
    );

    server.patch(
        '/projects/:id',
        {
            schema: {
                summary: 'Rename or archive a project',
                params: idParamsSchema,
                body: projectPatchSchema,
                response: { 200: projectSchema },
            },
        },
        ({ actor, params, body }) => editProject(server.pool, actor, params.id, body),
    );
}
