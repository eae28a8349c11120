import { generateCredentials } from '../../support/credentials';
import { extractResetCode } from '../testParts';
import { describeOnBothStores, matchError } from './describeOnBothStores';

const NEW_PASSWORD = 'a brand new password';
const INVALID_CODE = matchError(400, 'invalid_code', 'code');

describeOnBothStores('password reset', {}, (api) => {
  const getMails = (email) => api.server.sentMails.filter(({ to }) => to === email);
  const submitCode = (code, password = NEW_PASSWORD) =>
    api.guest.send('POST', '/auth/reset', { email: api.account.credentials.email, code, password });

  async function requestCode() {
    const { email } = api.account.credentials;
    await api.guest.fetchBody('POST', '/auth/reset', { email });
    return extractResetCode(getMails(email).at(-1).text);
  }

  test('the mailed code replaces the password', async () => {
    const { credentials } = api.account;
    expect((await submitCode(await requestCode())).status).toBe(204);

    const oldReply = await api.guest.send('POST', '/auth/login', credentials);
    const newReply = await api.guest.send('POST', '/auth/login', {
      ...credentials,
      password: NEW_PASSWORD,
    });
    expect([oldReply.status, newReply.status]).toEqual([401, 200]);
  });

  test('a reset ends every session', async () => {
    await submitCode(await requestCode());
    expect(await api.account.send('GET', '/changes')).toMatchObject(
      matchError(401, 'invalid_token'),
    );
  });

  test('a code may be typed in lower case with separators', async () => {
    const code = (await requestCode()).toLowerCase();
    expect((await submitCode(` ${code.slice(0, 5)}-${code.slice(5)} `)).status).toBe(204);
  });

  test('a code works once, even concurrently', async () => {
    const code = await requestCode();
    const replies = await Promise.all([submitCode(code), submitCode(code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  test('a code expires after 15 minutes', async () => {
    const code = await requestCode();
    api.server.clock.advanceBy(15 * 60_000);
    expect(await submitCode(code)).toMatchObject(INVALID_CODE);
  });

  test.each([
    [4, 204],
    [5, 400],
  ])('after %i wrong codes, the right one gets %i', async (wrongCount, expectedStatus) => {
    const code = await requestCode();
    await Promise.all(Array.from({ length: wrongCount }, () => submitCode('0000000000')));
    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  test('a new code replaces the previous one', async () => {
    const previousCode = await requestCode();
    await requestCode();
    expect(await submitCode(previousCode)).toMatchObject(INVALID_CODE);
  });

  test('a password that is too short does not use up the code', async () => {
    const code = await requestCode();
    expect(await submitCode(code, 'short')).toMatchObject(
      matchError(400, 'invalid_field', 'password'),
    );
    expect((await submitCode(code)).status).toBe(204);
  });

  test('an unknown email gets the usual reply and no mail', async () => {
    const { email } = generateCredentials();
    expect((await api.guest.send('POST', '/auth/reset', { email })).status).toBe(202);
    expect(getMails(email)).toEqual([]);
  });

  test('an email gets at most five mails an hour', async () => {
    for (let attempt = 0; attempt < 7; attempt += 1) await requestCode();
    expect(getMails(api.account.credentials.email)).toHaveLength(5);
  });
});
