export const account = {
    title: 'Account',
    settingsGroup: 'Account and feedback',
    signInPrompt: 'Sign in to back up your workouts',
    sessionExpired: 'You’ve been signed out. Your workouts are safe on this phone.',
    localOnly: {
        title: 'Local-only',
        body: 'This copy of Rubato has no server, so your workouts stay on this phone.',
    },
    signIn: {
        title: 'Sign in',
        optional: 'Optional: back up and compare your workouts',
        intro: 'Back up your workouts and join the leaderboards. We’ll email you a code, so there’s no password. New here? This creates your account.',
        email: 'Email',
        invalidEmail: 'Enter an email address, like name@example.com.',
        sendCode: 'Send code',
        codeSent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
        code: 'Code',
        invalidCode: 'Enter the {{length}} digits from the email.',
        resendCode: 'Send a new code',
        codeResent: 'A new code is on its way.',
        signedInAs: 'Signed in as {{email}}',
        changeEmail: 'Use another email',
    },
    upload: {
        title_one: 'Upload {{count}} workout?',
        title_other: 'Upload {{count}} workouts?',
        body_one:
            'It’s only on this phone. Uploading backs it up, with its route, and counts it on the leaderboards.',
        body_other:
            'They’re only on this phone. Uploading backs them up, with their routes, and counts them on the leaderboards.',
        confirm: 'Upload',
        decline: 'Not now',
    },
    displayName: {
        label: 'Display name',
        hint: 'Everyone can see it on the leaderboards.',
        invalid: 'Enter a name of up to {{max}} characters.',
        save: 'Save name',
        saved: 'Name saved.',
    },
    signOut: {
        action: 'Sign out',
        title: 'Sign out?',
        body: 'Your workouts stay on this phone. Anything not yet sent waits until you sign in to this account again.',
    },
    delete: {
        action: 'Delete account',
        title: 'Delete your account?',
        body: 'Your cloud copies, scores, friends and links are deleted for good. The workouts on this phone stay.',
        done: 'Your account is deleted.',
    },
} as const;
