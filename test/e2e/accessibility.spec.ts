import axe from 'axe-core';
import { tourOnboarding, tourSettings, tourWorkout } from './support/screen-tour';
import { expect, test } from './support/server-fixtures';

const MIN_TARGET_SIZE = 44;
/** Contrast cannot be measured in the middle of a fade. */
const TRANSITION_MS = 400;

async function findAxeViolations(page) {
    const { violations } = await page.evaluate(() =>
        window.axe.run('#root', { runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
    );
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallTargets(page) {
    return page
        .locator('#root')
        .locator(
            'button, a, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=slider]',
        )
        .filter({ visible: true })
        .evaluateAll(
            (elements, minSize) =>
                elements
                    // A switch's whole row takes the tap.
                    .map((element) =>
                        element.role === 'switch' ? element.closest('[tabindex="-1"]') : element,
                    )
                    .filter(
                        (element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize,
                    )
                    .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`),
            MIN_TARGET_SIZE,
        );
}

function findClippedHeadings(page) {
    return page
        .locator('#root')
        .getByRole('heading')
        .evaluateAll((headings) =>
            headings
                .filter((heading) => heading.scrollWidth > heading.clientWidth)
                .map((heading) => `clipped heading: ${heading.textContent}`),
        );
}

test.use({ viewport: { width: 320, height: 568 } });

for (const theme of ['dark', 'light']) {
    for (const [name, runTour] of Object.entries({
        onboarding: tourOnboarding,
        workout: tourWorkout,
        settings: tourSettings,
    })) {
        test(`the ${name} screens meet WCAG AA, with 44-point targets, in the ${theme} theme`, async ({
            app,
            page,
        }) => {
            await page.addInitScript(axe.source);
            await runTour(app, { theme }, async (screenName) => {
                await page.waitForTimeout(TRANSITION_MS);
                expect
                    .soft(
                        [
                            ...(await findAxeViolations(page)),
                            ...(await findSmallTargets(page)),
                            ...(await findClippedHeadings(page)),
                        ],
                        screenName,
                    )
                    .toEqual([]);
            });
        });
    }
}
