import { insertMember } from '../../support/memberFixtures.js';

/** Inserts the two members that most task journeys need. */
export async function insertColleagues(testServer) {
    return {
        ana: await insertMember(testServer, { username: 'ana', display_name: 'Ana Ruiz' }),
        ben: await insertMember(testServer, { username: 'ben', display_name: 'Ben Müller' }),
    };
}

export function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: true });
}

/** Screens that are lower in the stack stay in the document, hidden. */
export function getVisibleText(scope, text) {
    return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTaskRows(page, title) {
    return page.getByTestId('task-list-item').filter({ hasText: title, visible: true });
}

export async function openTask(page, title) {
    await getTaskRows(page, title).getByText(title).click();
    await page.getByRole('heading', { name: title }).waitFor();
}

/** Opens the state picker from the state chip in `scope`, and chooses `optionLabel`. */
export async function selectTaskState(page, optionLabel, scope = page) {
    await scope.getByRole('button', { name: /change state$/ }).click();
    await getButton(page.getByRole('dialog', { name: 'Change state' }), optionLabel).click();
}
