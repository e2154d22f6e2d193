/** Enters `value` ("2027-03-05" or "17:00") in the open picker and confirms it. */
async function confirmPickerValue(page, value) {
    const dialog = page.getByRole('dialog', { name: /^Choose a (date|time)$/ });
    await dialog.locator('input').fill(value);
    await dialog.getByRole('button', { name: 'Done' }).click();
    await dialog.waitFor({ state: 'detached' });
}

/** Sets the field whose buttons are named "`label` date" and "`label` time". Either value can be omitted. */
export async function pickDateTime(page, label, { date, time }) {
    for (const [mode, value] of Object.entries({ date, time })) {
        if (value) {
            await page.getByRole('button', { name: `${label} ${mode}` }).click();
            await confirmPickerValue(page, value);
        }
    }
}
