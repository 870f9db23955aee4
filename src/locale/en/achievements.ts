export const achievements = {
    names: {
        nightOwl: 'Night Owl',
        earlyBird: 'Early Bird',
        globetrotter: 'Globetrotter',
        century: 'Century',
    },
    rules: {
        nightOwl: 'Start a workout from 22:00 to 03:59.',
        earlyBird: 'Start a workout from 04:00 to 06:59.',
        globetrotter: 'Work out in {{countryCount}} different countries.',
        century: 'Cover {{distance}} in total.',
    },
    earnedCount: '{{earned}} of {{total}} earned',
    earnedOn: 'Earned {{date}}',
    locked: 'Locked',
    progressLabel: 'Progress towards {{name}}',
    countryProgress: '{{current}} of {{target}} countries',
    distanceProgress: '{{current}} of {{target}}',
} as const;
