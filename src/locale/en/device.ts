export const device = {
    beats: {
        walk: 'Open Road',
        jog: 'Second Wind',
        run: 'Night Drive',
        artist: 'Built-in beat · {{tempoBpm}} BPM',
    },
    channels: { progress: 'Workout progress', reminders: 'Workout reminders' },
    commands: { pause: 'Pause', resume: 'Resume' },
    lockScreen: { stale: 'Open Rubato to continue' },
    mediaControls: { idleTitle: 'Workout audio' },
    trackingService: {
        title: 'Recording your route',
        body: 'Rubato uses your location until you finish.',
    },
    untitledTrack: 'Untitled',
} as const;
