import { generateCredentials } from '../../support/credentials';
import { encodeJson } from '../ApiClient';
import { SessionClient } from '../SessionClient';
import { describeOnBothStores, matchError } from './describeOnBothStores';

const SIGN_UP_LIMIT = 20;
const EMAIL_LIMIT = 15;
const TOO_MANY_ATTEMPTS = matchError(429, 'too_many_attempts');
const OPTIONS = {
  trustedProxyCount: 1,
  limits: {
    signUpsPerAddress: { attemptCount: SIGN_UP_LIMIT, windowSeconds: 3600 },
    failedSignInsPerEmail: { attemptCount: EMAIL_LIMIT, windowSeconds: 3600 },
  },
};

function runConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

function countStatus(replies, expectedStatus) {
  return replies.filter(({ status }) => status === expectedStatus).length;
}

describeOnBothStores('rate limits', OPTIONS, (api) => {
  function postFromClient(clientIndex, path, json) {
    const { headers, body } = encodeJson(json);
    const forwardedHeaders = { ...headers, 'x-forwarded-for': `192.0.2.${clientIndex}` };
    return api.guest.sendRaw({ method: 'POST', path, headers: forwardedHeaders, body });
  }
  const signIn = (clientIndex, overrides = {}) =>
    postFromClient(clientIndex, '/auth/login', { ...api.account.credentials, ...overrides });
  const failSignIn = (clientIndex) => signIn(clientIndex, { password: 'wrong' });

  test('only ten of many concurrent wrong passwords are checked', async () => {
    const replies = await runConcurrently(30, () => failSignIn(1));
    expect([countStatus(replies, 401), countStatus(replies, 429)]).toEqual([10, 20]);
  });

  test('a blocked address is refused the right password, and told when to retry', async () => {
    await runConcurrently(10, () => failSignIn(1));
    const reply = await signIn(1);
    expect(reply).toMatchObject(TOO_MANY_ATTEMPTS);
    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(800);
  });

  test('one address cannot block the email for other addresses', async () => {
    await runConcurrently(30, () => failSignIn(1));
    expect((await signIn(2)).status).toBe(200);
  });

  test('successful sign-ins are not counted', async () => {
    for (let attempt = 0; attempt < EMAIL_LIMIT; attempt += 1) await signIn(1);
    expect((await signIn(1)).status).toBe(200);
  });

  test('failures from many addresses block the email', async () => {
    await runConcurrently(EMAIL_LIMIT, failSignIn);
    expect(await signIn(200)).toMatchObject(TOO_MANY_ATTEMPTS);
  });

  test('a phone with a refresh token signs in although the email is blocked', async () => {
    await runConcurrently(EMAIL_LIMIT, failSignIn);
    const { refreshToken } = api.account.session;
    expect((await signIn(200, { refreshToken })).status).toBe(200);
  });

  test('the refresh token of another account gives no exemption', async () => {
    await runConcurrently(EMAIL_LIMIT, failSignIn);
    const { refreshToken } = (await SessionClient.signUp(api.server.url)).session;
    expect(await signIn(200, { refreshToken })).toMatchObject(TOO_MANY_ATTEMPTS);
  });

  test('a session gets ten wrong passwords on the account routes', async () => {
    const replies = await runConcurrently(12, () =>
      api.account.send('DELETE', '/account', { password: 'wrong' }),
    );
    expect([countStatus(replies, 403), countStatus(replies, 429)]).toEqual([10, 2]);
  });

  test('sign-ups from one address are limited', async () => {
    const replies = await runConcurrently(SIGN_UP_LIMIT + 2, () =>
      postFromClient(1, '/auth/signup', generateCredentials()),
    );
    expect([countStatus(replies, 200), countStatus(replies, 429)]).toEqual([SIGN_UP_LIMIT, 2]);
  });
});
