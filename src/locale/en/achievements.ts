export const achievements = {
    names: {
        nightOwl: 'Night Owl',
        earlyBird: 'Early Bird',
        globetrotter: 'Globetrotter',
        century: 'Century',
    },
} as const;
