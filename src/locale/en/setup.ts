export const setup = {
    title: 'Set your goal',
    activity: 'Activity',
    distance: 'Distance',
    presets: {
        mile: '1 mi',
        fiveKm: '5 km',
        tenKm: '10 km',
        halfMarathon: 'Half marathon',
        marathon: 'Marathon',
        custom: 'Custom',
    },
    customDistance: 'Custom distance ({{units}})',
    customDistanceHint: 'For example 7.5, 3 mi or 800 m',
    distanceErrors: {
        empty: 'Enter a distance',
        notANumber: 'Enter a number, such as 7.5',
        ambiguousComma: 'The comma is unclear: type {{decimal}} or {{thousands}}',
        unknownUnit: 'Use km, mi or m',
        outOfRange: 'Distance must be 0.1–200 km (0.07–124.2 mi)',
    },
    targetTime: 'Target time',
    timeFields: { hours: 'Hours', minutes: 'Minutes', seconds: 'Seconds' },
    timeUnits: { hours: 'h', minutes: 'min', seconds: 's' },
    lessTime: 'Less time',
    moreTime: 'More time',
    timeErrors: {
        notWholeNumbers: 'Use whole numbers for the time',
        timeOutOfRange: 'Time must be from 1 minute to 24 hours',
        tooFast: 'Target too fast',
        tooSlow: 'Target too slow',
    },
    paceToHold: { pace: 'Pace to hold', speed: 'Speed to hold' },
    start: 'Start',
    checkDistance: 'Check the distance first.',
    checkTime: 'Check the target time first.',
    signal: {
        searching: 'No GPS',
        accuracy: '±{{meters}} m',
        label: 'GPS signal: {{text}}',
        waiting: 'Looking for GPS. It needs open sky.',
        weak: 'GPS is accurate to {{meters}} m. Start needs 30 m or better.',
    },
    problems: {
        notGranted: {
            title: 'Location needed',
            body: 'Rubato measures your distance by GPS.',
        },
        serviceOff: {
            title: 'Location is off',
            body: 'Turn on your phone’s location to start.',
        },
        approximate: {
            title: 'Precise location needed',
            body: 'An approximate location can’t measure your pace.',
        },
    },
    turnOnLocation: 'Turn on location',
    warnings: {
        backgroundLocation: {
            title: 'Location isn’t set to Always',
            body: 'Tracking may stop when Rubato is in the background.',
        },
        notifications: {
            title: 'Notifications are off',
            body: 'You may not see your progress on the lock screen.',
        },
    },
} as const;
