import { BEHIND_CONTENT, PAUSED_CONTENT } from '../../../test/device/fixtures';
import { findViewProps, loadWidgetRuntime } from '../../../test/device/widget-runtime';
import { renderLiveActivity } from './live-activity-layout';

const PROPS = {
    content: BEHIND_CONTENT,
    timer: { startMs: 1_000, endMs: 961_000 },
    buttonLabel: 'Pause',
    staleHeadline: 'Open Rubato to continue',
    colors: { accent: '#fbbf24', background: '#0a0a0a', text: '#fafafa', textMuted: '#a3a3a3' },
};

const evaluateLayout = loadWidgetRuntime();

function renderLayout(overrides = {}, environment = {}) {
    return evaluateLayout(renderLiveActivity, { ...PROPS, ...overrides }, environment);
}

function listTexts(node) {
    return findViewProps(node, 'TextView').map(({ text }) => text ?? '<timer>');
}

test.each(['banner', 'expandedBottom'])('%s shows the gap, distance, time and pace', (section) => {
    expect(listTexts(renderLayout()[section])).toEqual([
        'Rubato · Run',
        '54 s behind',
        '2.35 of 5 km',
        '<timer>',
        '6:41 /km',
    ]);
});

test.each(['banner', 'compactLeading', 'minimal'])('%s shows the progress', (section) => {
    expect(findViewProps(renderLayout()[section], 'ProgressView')).toMatchObject([{ value: 0.47 }]);
});

test('the compact Dynamic Island shows the gap', () => {
    expect(listTexts(renderLayout().compactTrailing)).toEqual(['54 s behind']);
});

test('the timer counts up by itself', () => {
    expect(findViewProps(renderLayout().banner, 'TextView')).toContainEqual(
        expect.objectContaining({
            timerInterval: { lower: 1_000, upper: 961_000 },
            countsDown: false,
        }),
    );
});

test('shows a fixed time while the clock is stopped', () => {
    expect(listTexts(renderLayout({ timer: null }).banner)).toContain('15:00');
});

test.each([BEHIND_CONTENT, PAUSED_CONTENT])('its button sends $command', (content) => {
    const buttons = findViewProps(renderLayout({ content }).banner, 'Button');
    expect(buttons).toMatchObject([{ target: content.command }]);
});

test('has no button where the system cannot run one', () => {
    expect(findViewProps(renderLayout({ buttonLabel: null }).banner, 'Button')).toEqual([]);
});

test('stops the timer and asks for the app once it is stale', () => {
    const texts = listTexts(renderLayout({}, { isStale: true }).banner);
    expect(texts).toEqual(expect.arrayContaining(['Open Rubato to continue', '15:00']));
});
