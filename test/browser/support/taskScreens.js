import { getButton } from './locators.js';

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
