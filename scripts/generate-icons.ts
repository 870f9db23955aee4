import path from 'node:path';
import { chromium } from '@playwright/test';
import { FILLS } from '../src/theme/tokens';
import { findChromiumPath } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

interface Icon {
    fileName: string;
    sizePx: number;
    color: string;
    background?: string;
    /** The logo's diameter as a fraction of `sizePx`. */
    logoScale: number;
}

const ICONS: Icon[] = [
    {
        fileName: 'icon.png',
        sizePx: 1024,
        color: FILLS.onFill,
        background: FILLS.green,
        logoScale: 0.7,
    },
    // Android's masks keep only the central 61% for certain.
    { fileName: 'adaptive-icon.png', sizePx: 1024, color: FILLS.onFill, logoScale: 0.47 },
    { fileName: 'splash-icon.png', sizePx: 1024, color: FILLS.green, logoScale: 0.66 },
    // Android uses only the alpha channel.
    { fileName: 'notification-icon.png', sizePx: 96, color: '#ffffff', logoScale: 0.92 },
];

/** A note inside the workout's progress ring, which trails the goal's dot. */
function drawLogo({ sizePx, color, background = 'none', logoScale }: Icon): string {
    return `
        <svg width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100" style="display: block">
            <rect x="-50" y="-50" width="100" height="100" fill="${background}" />
            <g transform="scale(${logoScale})" fill="${color}">
                <g fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
                    <path d="M 0 -44 A 44 44 0 1 1 -41.35 -15.05" stroke-width="11" />
                    <path d="M 2 13 V -21 C 4 -13 16 -14 16 -3" stroke-width="7" />
                </g>
                <circle cx="-25.24" cy="-36.04" r="7" />
                <circle cx="-6" cy="13" r="11.5" />
            </g>
        </svg>`;
}

async function generateIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    try {
        const page = await browser.newPage();
        for (const icon of ICONS) {
            await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
            await page.setContent(`<body style="margin: 0">${drawLogo(icon)}</body>`);
            await page.screenshot({
                path: path.join(OUTPUT_DIRECTORY, icon.fileName),
                omitBackground: !icon.background,
            });
        }
    } finally {
        await browser.close();
    }
}

void generateIcons();
