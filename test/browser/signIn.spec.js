import { expectAccessiblePage } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { setAirplaneMode } from './support/network.js';
import { submitCredentials } from './support/signInScreen.js';

const PASSWORD = ' Pässword 1 ';

test.use({
    serverOptions: {
        accounts: [
            { crm_id: '1', username: 'ana', password: PASSWORD, display_name: 'Ana Ruiz' },
            {
                crm_id: '2',
                username: 'ben',
                password: PASSWORD,
                display_name: 'Ben Cole',
                second_factor_code: '246810',
            },
        ],
    },
});

test('acceptance check 1: valid credentials open Home with its empty state', async ({ openApp }) => {
    const page = await openApp(null);
    await expect(page.getByLabel('Username')).toHaveAttribute('autocomplete', 'username');
    await expect(page.getByLabel('Password')).toHaveAttribute('autocomplete', 'current-password');

    await submitCredentials(page, '  ANA ', PASSWORD);
    await expect(page.getByText('No tasks yet — tap + to create one')).toBeVisible();
    await expectAccessiblePage(page);

    await page.reload();
    await expect(page.getByText('No tasks yet — tap + to create one')).toBeVisible();
});

test('acceptance check 2: a wrong password shows the error and stays on Sign-in', async ({ testServer, openApp }) => {
    const page = await openApp(null);
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toHaveText(['Enter your username', 'Enter your password']);

    await submitCredentials(page, 'ana', PASSWORD.trim());
    await expect(page.getByRole('alert')).toHaveText('Username or password is incorrect');
    await expect(page.getByLabel('Username')).toHaveValue('ana');
    await expectAccessiblePage(page);

    await test.step('a CRM outage is not a wrong password', async () => {
        testServer.accountDirectory.isAvailable = false;
        await submitCredentials(page, 'ana', PASSWORD);
        await expect(page.getByRole('alert')).toContainText('CRM is not answering');
    });

    await test.step('the button is disabled while offline', async () => {
        await setAirplaneMode(page, true);
        await expect(page.getByText('No connection')).toBeVisible();
        await expect(getButton(page, 'Sign in')).toBeDisabled();
        await setAirplaneMode(page, false);
        await expect(getButton(page, 'Sign in')).toBeEnabled();
    });
});

test('a two-factor account signs in only with its code', async ({ openApp }) => {
    const page = await openApp(null);
    await submitCredentials(page, 'ben', PASSWORD);
    await page.getByLabel('Verification code').fill('111111');
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toHaveText('That code is incorrect or has expired');

    await page.getByLabel('Verification code').fill('246 810');
    await page.getByLabel('Verification code').press('Enter');
    await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
});
