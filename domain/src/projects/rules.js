import { collapseWhitespace } from '../text.js';

export const MAX_PROJECT_NAME_LENGTH = 60;

/** Two names with the same key name the same project. The SQL function `fold_project_name` is its equivalent. */
export function foldProjectName(name) {
    return collapseWhitespace(name).normalize('NFC').toLowerCase();
}

export function canEditProject(member) {
    return member.is_admin;
}
