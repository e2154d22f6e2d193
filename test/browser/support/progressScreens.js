import { expect } from './fixtures.js';
import { getButton } from './locators.js';

export function getCard(page, name) {
    return page.getByRole('group', { name, exact: true });
}

export async function selectOption(page, name) {
    await page.getByRole('radio', { name, exact: true }).click();
}

export async function openProgressTab(page) {
    await page.getByRole('tab', { name: 'Progress' }).click();
    await expect(getCard(page, 'Overview')).toBeVisible();
}

/** Returns the row names from top to bottom. The list recycles its elements, so their DOM order is arbitrary. */
export function listRowNames(page) {
    return page
        .getByRole('group')
        .and(page.getByTestId('breakdown-list-item'))
        .evaluateAll((elements) =>
            elements
                .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
                .map((element) => element.ariaLabel),
        );
}

/** Opens `figure`, expects exactly the tasks with `expectedTitles`, and goes back. */
export async function expectFigureTasks(figure, expectedTitles) {
    const page = figure.page();
    await figure.click();
    const listItems = page.getByTestId('task-list-item').filter({ has: page.getByRole('button') });
    await expect(listItems).toHaveCount(expectedTitles.length);
    for (const title of expectedTitles) {
        await expect(listItems.filter({ hasText: title })).toBeVisible();
    }
    await getButton(page, 'Back').click();
}
