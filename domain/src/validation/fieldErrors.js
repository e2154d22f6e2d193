/** The values of an API error's `field_errors`. A schema reports one as the message of its issue. */
export const FIELD_ERROR_CODES = [
    'required',
    'invalid',
    'unknown_field',
    'too_long',
    'too_many',
    'invalid_characters',
    'invalid_id',
    'invalid_timestamp',
    'invalid_cursor',
    'out_of_range',
    'mutually_exclusive',
    'member_unavailable',
    'project_not_found',
    'name_taken',
    'due_not_after_start',
    'end_not_after_start',
    'duration_too_long',
    'new_times_required',
];

// Bounds the size of the response to a body that has thousands of unknown keys.
const MAX_UNKNOWN_FIELD_COUNT = 20;

function listIssueEntries(issue) {
    if (issue.code === 'unrecognized_keys' && issue.path.length === 0) {
        return issue.keys.slice(0, MAX_UNKNOWN_FIELD_COUNT).map((key) => [key, 'unknown_field']);
    }
    return [[issue.path[0] ?? 'body', FIELD_ERROR_CODES.includes(issue.message) ? issue.message : 'invalid']];
}

/** Returns `{ field: code }` with the first issue of each top-level field. An issue of the whole input is `body`'s. */
export function collectFieldErrors(zodError) {
    const codesByField = new Map();
    for (const [field, code] of zodError.issues.flatMap(listIssueEntries)) {
        if (!codesByField.has(field)) {
            codesByField.set(field, code);
        }
    }
    return Object.fromEntries(codesByField);
}
