export const health = {
    title: 'Health service',
    states: { unlinked: 'Not linked', linked: 'Linked', expired: 'Link expired' },
    descriptions: {
        unlinked: 'Link it, and each workout you save is sent there automatically.',
        linked: 'Each workout you save is sent there automatically.',
        expired:
            'The health service no longer accepts your workouts. Link it again, and those it missed are sent.',
    },
    sharedData:
        'It gets the activity, time, distance and calories, never your route. What was sent stays there if you unlink or delete the workout.',
    send: 'Send to health service',
    resend: 'Resend to health service',
    link: 'Link',
    linkAgain: 'Link again',
    unlink: 'Unlink',
    unlinkTitle: 'Unlink {{name}}?',
    unlinkBody: 'Workouts stop going there from all your phones.',
    expiredToast: 'The health service needs linking again, in Settings.',
    signInPrompt: 'Sign in to link a health service',
    unavailable: 'No health service is available',
} as const;
