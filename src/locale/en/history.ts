export const history = {
    empty: 'No workouts yet – start your first one.',
    emptyAction: 'Set a goal',
    deleteWorkout: 'Delete {{title}}',
    deleteDialog: {
        title: 'Delete this workout?',
        body: '“{{title}}” and its route can’t be brought back. You keep your achievements.',
    },
} as const;
