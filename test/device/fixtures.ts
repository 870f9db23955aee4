export const SONG = {
    id: 'library:1',
    source: 'library',
    locator: 'content://media/external/audio/media/1',
    title: 'First Song',
    artist: 'The Band',
    durationS: 180,
    isProtected: false,
};

export const BEHIND_CONTENT = {
    caption: 'Rubato · Run',
    headline: '54 s behind',
    tone: 'behind',
    progress: 0.47,
    distanceText: '2.35 of 5 km',
    timeText: '15:00',
    paceText: '6:41 /km',
    body: '2.35 of 5 km · 15:00 · 6:41 /km',
    movingTimeS: 900,
    isClockRunning: true,
    command: 'pause',
};

export const PAUSED_CONTENT = {
    ...BEHIND_CONTENT,
    headline: 'Paused',
    tone: 'neutral',
    isClockRunning: false,
    command: 'resume',
};
