import { collectFieldErrors } from '@crewdue/domain/validation/fieldErrors';

/** Returns `{ field: code }` for the fields of `values` that the zod `schema` rejects. */
export function findSchemaErrors(schema, values) {
    const { error } = schema.safeParse(values);
    return error ? collectFieldErrors(error) : {};
}
