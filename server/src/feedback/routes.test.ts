import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../../dev/server/testing/test-server';

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

function createFeedback(overrides = {}) {
    return {
        id: randomUUID(),
        text: 'The voice is too quiet.',
        createdAt: new Date(),
        ...overrides,
    };
}

async function listMails({ id }) {
    await server.waitForJobs();
    return server.standIns.mail.messages.filter(({ subject }) => subject.includes(id));
}

test('mails anonymous feedback to the operator once, even if it is repeated', async () => {
    const feedback = createFeedback();
    await server.anonymous.post('/feedback', feedback);
    await server.anonymous.post('/feedback', feedback);
    expect(await listMails(feedback)).toMatchObject([
        { to: [{ address: 'hello@rubato.example' }] },
    ]);
});

test("sets Reply-To to a signed-in user's address, and attaches the log", async () => {
    const user = await server.signIn();
    const feedback = createFeedback({ log: 'workout started' });
    await user.post('/feedback', feedback);
    const [mail] = await listMails(feedback);
    expect(mail.replyTo).toMatchObject([{ address: user.account.email }]);
    expect(Buffer.from(mail.attachments[0].content).toString()).toBe('workout started');
});

test('keeps markup and header lines as plain text', async () => {
    const feedback = createFeedback({ text: 'Bcc: x@example.com\n.\n<b>bold</b>\0 \ud83c' });
    await server.anonymous.post('/feedback', feedback);
    const [mail] = await listMails(feedback);
    expect(mail.text.trim()).toBe('Bcc: x@example.com\n.\n<b>bold</b> \ufffd');
    expect([mail.html, mail.bcc]).toEqual([undefined, undefined]);
});

test.each([
    [9, 400],
    [10, 204],
    [2000, 204],
    [2001, 400],
])('answers text of %i characters with %i', async (length, status) => {
    const response = await server.anonymous.post(
        '/feedback',
        createFeedback({ text: 'x'.repeat(length) }),
    );
    expect(response.status).toBe(status);
});

test('delivers feedback that arrived during a mail outage', async () => {
    await server.waitForJobs();
    const feedback = createFeedback();
    server.standIns.mail.behavior.isRejecting = true;
    expect((await server.anonymous.post('/feedback', feedback)).status).toBe(204);
    await server.waitForFailedJob();
    server.standIns.mail.behavior.isRejecting = false;
    await server.retryJobs();
    expect(await listMails(feedback)).toHaveLength(1);
});
