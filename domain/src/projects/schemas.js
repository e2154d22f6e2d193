import { z } from 'zod';
import { collapseWhitespace } from '../text.js';
import { buildOptionalTextSchema, buildTextSchema } from '../validation/fields.js';
import { responseIdSchema } from '../validation/responses.js';
import { MAX_PROJECT_NAME_LENGTH } from './rules.js';

function collapseName(name) {
    return name && collapseWhitespace(name);
}

export const optionalProjectNameSchema = buildOptionalTextSchema(MAX_PROJECT_NAME_LENGTH).overwrite(collapseName);

export const projectPatchSchema = z.strictObject({
    name: buildTextSchema(MAX_PROJECT_NAME_LENGTH).overwrite(collapseName).optional(),
    archived: z.boolean().optional(),
});

export const projectSchema = z.object({ id: responseIdSchema, name: z.string(), archived: z.boolean() });
