import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { startStaticPreview } from '../dev/static-preview';
import { findChromiumPath } from './chromium';

const OUTPUT_PATH = path.join(__dirname, '../docs/screenshots.png');
const VIEWPORT = { width: 390, height: 780 };
const GAP = 20;

async function captureWorkout(page: Page): Promise<Buffer[]> {
    const images: Buffer[] = [];
    async function captureScreen(): Promise<void> {
        await page.evaluate(() => window.rubato.services.toast.dismissToast());
        await page.mouse.move(0, 0);
        await page.waitForTimeout(1000);
        images.push(await page.screenshot({ style: '.lil-gui { display: none !important }' }));
    }
    function moveRunner(speedMps: number, durationS: number): Promise<void> {
        return page.evaluate(
            (leg) => {
                window.rubato.phone.speedMps = leg.speedMps;
                window.rubato.phone.clock.skipSeconds(leg.durationS);
            },
            { speedMps, durationS },
        );
    }

    await page.evaluate(async () => {
        const { phone, services } = window.rubato;
        Object.assign(phone.clock, { timeScale: 0, timeMs: Date.parse('2027-03-06T06:30:00Z') });
        for (const kind of [
            'location',
            'backgroundLocation',
            'notifications',
            'musicLibrary',
        ] as const) {
            await services.permissions.requestPermission(kind);
        }
        services.profile.updateProfile({ isOnboarded: true });
    });
    await page.waitForFunction(() => window.rubato.phone.location.isReceiverOn);
    await moveRunner(0, 1);
    await captureScreen();
    await page.getByRole('button', { name: 'Start' }).click();
    await moveRunner(2.785, 543);
    await captureScreen();
    await moveRunner(2.35, 357);
    await captureScreen();
    await moveRunner(3, 1000);
    await captureScreen();
    await page.getByRole('button', { name: 'Save' }).click();
    await captureScreen();
    return images;
}

async function createScreenshotStrip(): Promise<void> {
    const preview = await startStaticPreview();
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    try {
        const page = await browser.newPage({ viewport: VIEWPORT, timezoneId: 'UTC' });
        await page.goto(preview.url);
        const images = await captureWorkout(page);

        const strip = await browser.newPage({
            viewport: {
                width: images.length * (VIEWPORT.width + GAP) + GAP,
                height: VIEWPORT.height + 2 * GAP,
            },
        });
        const tags = images.map(
            (image) =>
                `<img style="border-radius: 24px" src="data:image/png;base64,${image.toString('base64')}">`,
        );
        await strip.setContent(
            `<body style="display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #3f3f46">${tags.join('')}</body>`,
        );
        await strip.screenshot({ path: OUTPUT_PATH });
    } finally {
        await browser.close();
        await preview.stop();
    }
}

void createScreenshotStrip();
