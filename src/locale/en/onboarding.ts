export const onboarding = {
    continue: 'Continue',
    skip: 'Not now',
    welcome: {
        title: 'Rubato',
        tagline: 'Set a distance and a time. Fall behind, and your music slows.',
        activityQuestion: 'What do you do most?',
    },
    profileTitle: 'About you',
    permissions: {
        location: {
            title: 'Location',
            headline: 'Measure your distance and pace',
            reason: 'Rubato follows your workout by GPS, so it needs your precise location while you use the app.',
        },
        backgroundLocation: {
            title: 'In your pocket',
            headline: 'Keep tracking with the phone locked',
            reason: 'Choose “Always” or “All the time”, or tracking may stop in the background. Rubato uses it only during a workout.',
        },
        musicLibrary: {
            title: 'Music',
            headline: 'Move to your own songs',
            reason: 'Rubato plays the songs on your phone, and slows them when you fall behind. Without them, you can use a built-in beat.',
        },
        notifications: {
            title: 'Notifications',
            headline: 'See your progress without unlocking',
            reason: 'Rubato shows your distance and time on the lock screen, and tells you if tracking stops.',
        },
    },
} as const;
