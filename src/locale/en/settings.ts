export const settings = {
    groups: { workouts: 'Workouts', notes: 'Good to know' },
    measurements: { title: 'Units and weight' },
    voice: {
        title: 'Voice cues',
        interval: 'Progress update every',
        intervalSummary: 'every {{interval}}',
        minutes: '{{count}} min',
        fieldsTitle: 'Each update says',
        fields: { distance: 'Distance', time: 'Time', pace: 'Pace', gap: 'Ahead or behind' },
        noFields: 'With all of these off, you get no progress updates.',
        paceAlerts: 'Behind and back on pace',
        paceAlertsHint: 'Tells you when you fall behind, and when you’ve caught up.',
    },
    slowdown: {
        title: 'Music slowdown',
        on: 'On · down to {{rate}}',
        off: 'Off',
        enable: 'Slow the music',
        enableHint: 'When you fall behind your goal. The pitch stays the same.',
        minRate: 'Minimum rate',
        minRateHint: 'The music never plays slower than this.',
    },
    autoPause: { title: 'Auto-pause', hint: 'Stops the clock when you stop. Turn off for races.' },
    theme: { label: 'Theme', dark: 'Dark', light: 'Light', system: 'System' },
    notes: {
        battery: {
            title: 'Battery',
            body: 'Continuous GPS can drain your battery heavily. Charge up before a long workout.',
        },
        treadmill: {
            title: 'Treadmills',
            body: 'Rubato needs an outdoor GPS signal, so it can’t track a treadmill.',
        },
        protectedMusic: {
            title: 'Copy-protected music',
            body: 'Protected tracks, such as streaming downloads, can’t be played and are skipped.',
        },
    },
    version: 'Rubato {{version}}',
} as const;
