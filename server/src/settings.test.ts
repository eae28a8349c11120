import { readSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/waypurse',
  TOKEN_SECRET: 's'.repeat(32),
  FILE_KEY: 'ab'.repeat(32),
  SMTP_URL: 'smtps://smtp.invalid',
  MAIL_FROM: 'sender@example.com',
  TLS_PROXY_COUNT: '1',
};

test('an empty optional variable takes its default', () => {
  expect(readSettings({ ...ENVIRONMENT, PORT: '' })).toMatchObject({ port: 4000 });
});

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test.each(['DATABASE_URL', 'TOKEN_SECRET', 'FILE_KEY', 'SMTP_URL', 'PORT'])(
  'an invalid %s is named without its value',
  (name) => {
    const readInvalidSettings = () => readSettings({ ...ENVIRONMENT, [name]: 'confidential' });
    expect(readInvalidSettings).toThrow(name);
    expect(readInvalidSettings).not.toThrow('confidential');
  },
);

test('every problem is reported at once', () => {
  const readEmptySettings = () => readSettings({});
  for (const name of Object.keys(ENVIRONMENT)) expect(readEmptySettings).toThrow(name);
});

test('a certificate needs its key', () => {
  expect(() => readSettings({ ...ENVIRONMENT, TLS_CERT_FILE: 'cert.pem' })).toThrow('TLS_KEY_FILE');
});
