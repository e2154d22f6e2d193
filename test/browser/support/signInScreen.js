import { getButton } from './locators.js';

export async function submitCredentials(page, username, password) {
    await page.getByLabel('Username').fill(username);
    await page.getByLabel('Password').fill(password);
    await getButton(page, 'Sign in').click();
}
