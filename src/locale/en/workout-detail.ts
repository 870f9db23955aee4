export const workoutDetail = {
    title: 'Workout',
    goal: 'Goal: {{goal}}',
    missing: { title: 'This workout is no longer here', action: 'Open History' },
    route: {
        label: 'Map of your route, coloured by pace',
        empty: 'No route was recorded.',
        colors: { green: 'On pace', yellow: 'Slightly slow', red: 'Very slow' },
        markers: { start: 'Start', end: 'End' },
    },
    chart: {
        titles: { pace: 'Pace · target {{target}}', speed: 'Speed · target {{target}}' },
        label: 'Chart against your target: fastest {{fastest}}, slowest {{slowest}}',
    },
    splits: {
        title: 'Splits',
        label: 'Split {{number}}: {{distance}} in {{time}}, {{pace}}, {{verdict}}',
        showAll: 'Show all {{count}}',
    },
    share: 'Share as GPX',
    shareFailed: 'Couldn’t share this workout. Try again.',
    delete: 'Delete workout',
    edit: {
        action: 'Edit title and notes',
        title: 'Edit',
        fields: { title: 'Title', notes: 'Notes' },
        notesPlaceholder: 'How did it feel?',
        tooLong: 'Use {{maxLength}} characters or fewer',
    },
} as const;
