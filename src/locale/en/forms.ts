export const forms = {
    units: { label: 'Distance units', km: 'Kilometres', mi: 'Miles' },
    weight: {
        label: 'Weight ({{unit}})',
        unitLabel: 'Weight unit',
        units: { kg: 'Kilograms', lb: 'Pounds' },
        hint: 'Used only to estimate calories.',
        errors: {
            empty: 'Enter your weight',
            notANumber: 'Enter a number, such as 72.5',
            ambiguousComma: 'Use a point for decimals, such as 72.5',
            unknownUnit: 'Use kg or lb',
            outOfRange: 'Weight must be {{min}}–{{max}} {{unit}}',
        },
    },
    voice: { label: 'Voice', female: 'Female', male: 'Male', playSample: 'Hear a sample' },
    unsavedChanges: {
        title: 'Discard your changes?',
        body: 'What you changed hasn’t been saved.',
        discard: 'Discard',
        keep: 'Keep editing',
    },
} as const;
