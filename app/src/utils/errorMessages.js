import { MAX_ATTENDEE_COUNT, MAX_LOCATION_LENGTH, MAX_MEETING_NOTES_LENGTH } from '@crewdue/domain/meetings/rules';
import { MAX_PROJECT_NAME_LENGTH } from '@crewdue/domain/projects/rules';
import {
    MAX_ASSIGNEE_COUNT,
    MAX_COMMENT_LENGTH,
    MAX_TASK_DESCRIPTION_LENGTH,
    MAX_TASK_TITLE_LENGTH,
} from '@crewdue/domain/tasks/rules';
import { MAX_SCHEDULE_YEAR, MIN_SCHEDULE_YEAR } from '@crewdue/domain/validation/fields';
import { MAX_QUEUE_LENGTH } from '../stores/writes/queueTransitions.js';

const ERROR_MESSAGES = {
    unreachable: 'No connection',
    queue_full: `Too many changes are waiting to sync (${MAX_QUEUE_LENGTH} at most). Reconnect or discard some, then try again.`,
    storage_failed: 'Could not save on this phone. Free up some space and try again.',
    invalid_credentials: 'Username or password is incorrect',
    second_factor_required: 'Enter your verification code',
    unauthenticated: 'You were signed out. Sign in again to continue.',
    validation_failed: 'Some details are not valid',
    invalid_transition: 'Its current state does not allow this change',
    forbidden: 'You do not have permission to do this',
    not_found: 'This item was removed',
    target_not_created: 'This item was never created',
    conflict: 'This item changed; reloaded',
    already_exists: 'It already exists',
    payload_too_large: 'It is too large to send',
    rate_limited: 'Too many attempts. Wait a moment and try again.',
    directory_unavailable: 'Your company’s CRM is not answering, so your sign-in cannot be checked. Try again shortly.',
    database_unavailable: 'The server is unavailable. Try again shortly.',
};

const FIELDS = {
    title: { label: 'Title', maxLength: MAX_TASK_TITLE_LENGTH, required: 'Enter a title' },
    description: { label: 'Description', maxLength: MAX_TASK_DESCRIPTION_LENGTH },
    text: {
        label: 'Comment',
        maxLength: MAX_COMMENT_LENGTH,
        required: 'Write a comment',
        too_many: 'This task cannot take more comments',
    },
    name: { label: 'Name', maxLength: MAX_PROJECT_NAME_LENGTH, required: 'Enter a name' },
    project_name: { label: 'Project name', maxLength: MAX_PROJECT_NAME_LENGTH },
    location: { label: 'Location', maxLength: MAX_LOCATION_LENGTH },
    notes: { label: 'Notes', maxLength: MAX_MEETING_NOTES_LENGTH },
    assignee_ids: {
        label: 'Assignees',
        required: 'Choose at least one assignee',
        too_many: `Choose at most ${MAX_ASSIGNEE_COUNT} assignees`,
        member_unavailable: 'An assignee is no longer active',
    },
    attendee_ids: {
        label: 'Attendees',
        too_many: `Choose at most ${MAX_ATTENDEE_COUNT} attendees`,
        member_unavailable: 'An attendee is no longer active',
    },
    start_at: { label: 'Start', required: 'Choose a start time' },
    due_at: { label: 'Due', required: 'Choose a due time' },
    end_at: { label: 'End', required: 'Choose an end time' },
    search: { label: 'Search' },
    username: { label: 'Username', required: 'Enter your username' },
    password: { label: 'Password', required: 'Enter your password' },
    second_factor_code: { label: 'Verification code', required: ERROR_MESSAGES.second_factor_required },
};

const FIELD_ERROR_MESSAGES = {
    due_not_after_start: () => 'Due must be after start',
    end_not_after_start: () => 'End must be after start',
    duration_too_long: () => 'A meeting can last at most 24 hours',
    new_times_required: () => 'Choose new times to postpone this meeting',
    out_of_range: () => `Choose a date from ${MIN_SCHEDULE_YEAR} to ${MAX_SCHEDULE_YEAR}`,
    project_not_found: () => 'This project no longer exists',
    name_taken: () => 'Another project has this name',
    mutually_exclusive: () => 'Choose a project or type a new one, not both',
    required: ({ label }) => `${label} is required`,
    too_long: ({ label, maxLength }) =>
        maxLength ? `${label} can have at most ${maxLength} characters` : `${label} is too long`,
    invalid_characters: ({ label }) => `${label} has a character that cannot be saved`,
};

/** Returns the user's words for a `code` of the domain's FIELD_ERROR_CODES on `field`. */
export function describeFieldError(field, code) {
    const fieldTexts = FIELDS[field] ?? { label: 'A value' };
    return fieldTexts[code] ?? FIELD_ERROR_MESSAGES[code]?.(fieldTexts) ?? `${fieldTexts.label} is not valid`;
}

/** Returns the user's words for a RequestError, or for any object with its `code` and `fieldErrors`. */
export function describeError(error) {
    const [fieldError] = Object.entries(error?.fieldErrors ?? {});
    if (fieldError) {
        return describeFieldError(...fieldError);
    }
    return ERROR_MESSAGES[error?.code] ?? 'Something went wrong. Try again.';
}
