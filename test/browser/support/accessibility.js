import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page) {
    // Legacy mode analyses in the page itself, which saves opening a second page. The app has no frames.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`));
}

/** Asserts that axe has no serious or critical finding. It polls, since contrast is lower during a fade. */
export async function expectAccessiblePage(page) {
    await expect.poll(() => listViolations(page), { message: 'serious and critical axe violations' }).toEqual([]);
}
