import { canEditProject } from '@crewdue/domain/projects/rules';
import { ForbiddenError, NotFoundError } from '../errors.js';
import { updateProject } from './repository.js';

export async function editProject(database, actor, projectId, patch) {
    if (!canEditProject(actor)) {
        throw new ForbiddenError(`Member ${actor.id} may not edit projects`);
    }
    const project = await updateProject(database, actor.org_id, projectId, patch);
    if (project === null) {
        throw new NotFoundError(`Project ${projectId} does not exist`);
    }
    return project;
}
