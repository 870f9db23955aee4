import { parseConfig } from './config';

const REQUIRED_ENV = {
    DATABASE_URL: 'postgres://rubato@localhost/rubato',
    SMTP_URL: 'smtps://user:password@localhost',
    MAIL_FROM: 'Rubato <hello@example.com>',
    APP_SECRET: 'x'.repeat(32),
    PORT: ' 8080 ',
};

test('treats a blank optional setting as unset', () => {
    const config = parseConfig({ ...REQUIRED_ENV, HEALTH_FHIR_URL: ' ', TRUSTED_PROXY_COUNT: '' });
    expect(config).toMatchObject({ PORT: 8080, TRUSTED_PROXY_COUNT: 0, health: null });
});

test.each(Object.keys(REQUIRED_ENV))('requires %s', (name) => {
    expect(() => parseConfig({ ...REQUIRED_ENV, [name]: '' })).toThrow(
        new Error(`${name} is not set`),
    );
});

test.each([
    ['APP_SECRET', 'x'.repeat(31), 'must have at least 32 characters'],
    ['DATABASE_URL', 'mysql://localhost', 'must be a postgres:// URL'],
    ['SMTP_URL', 'localhost:25', 'must be an smtp:// or smtps:// URL'],
    ['MAIL_FROM', 'Rubato', 'must be an email address'],
    ['PORT', 'http', 'must be an integer from 0 to 65535'],
    ['HEALTH_FHIR_URL', 'http://fhir.example', 'must be an https:// URL'],
    ['HEALTH_FHIR_URL', 'fhir', 'must be an https:// URL'],
    ['GAME_CENTER_PRIVATE_KEY', 'key', 'must be a PEM P-256 private key'],
    ['PLAY_GAMES_RESOURCE_IDS', '{"best5k":"id"}', 'must be a JSON object with the keys'],
])('rejects %s=%s', (name, value, message) => {
    expect(() => parseConfig({ ...REQUIRED_ENV, [name]: value })).toThrow(`${name} ${message}`);
});

test('rejects a partly configured service', () => {
    expect(() => parseConfig({ ...REQUIRED_ENV, HEALTH_FHIR_URL: 'https://fhir.example' })).toThrow(
        'HEALTH_CLIENT_ID is not set',
    );
});
