export const feedback = {
    title: 'Feedback',
    message: 'Your message',
    length: '{{length}} of {{max}} characters',
    invalid: 'Write {{min}} to {{max}} characters. This has {{length}}.',
    attachLog: 'Attach a log',
    logHint: 'App version and recent events. No positions or personal details.',
    send: 'Send',
    thanks: 'Thanks for your feedback.',
    failed: 'A message wasn’t sent',
    messages: 'Your messages',
} as const;
