import { MILLISECONDS_PER_DAY } from '@waypurse/domain/calendar/day';

import { ApiClient } from '../ApiClient';
import { describeOnBothStores, matchError } from './describeOnBothStores';

const INVALID_TOKEN = matchError(401, 'invalid_token');

describeOnBothStores('sessions', {}, (api) => {
  const refreshSession = (refreshToken = api.account.session.refreshToken) =>
    api.guest.send('POST', '/auth/refresh', { refreshToken });
  const getChanges = (accessToken = api.account.session.accessToken) =>
    new ApiClient(api.server.url, accessToken).send('GET', '/changes');

  test('a request without a token is refused', async () => {
    expect(await api.guest.send('GET', '/expenses')).toMatchObject(INVALID_TOKEN);
  });

  test('an altered access token is refused', async () => {
    const alteredToken = `${api.account.session.accessToken.slice(0, -8)}AAAAAAAA`;
    expect(await getChanges(alteredToken)).toMatchObject(INVALID_TOKEN);
  });

  test('the two kinds of token are not interchangeable', async () => {
    expect(await getChanges(api.account.session.refreshToken)).toMatchObject(INVALID_TOKEN);
    expect(await refreshSession(api.account.session.accessToken)).toMatchObject(INVALID_TOKEN);
  });

  test('an access token lasts 15 minutes', async () => {
    api.server.clock.advanceBy(14 * 60_000);
    expect((await getChanges()).status).toBe(200);
    api.server.clock.advanceBy(60_000);
    expect(await getChanges()).toMatchObject(INVALID_TOKEN);
  });

  test('a refresh after a month returns the user and a working access token', async () => {
    api.server.clock.advanceBy(31 * MILLISECONDS_PER_DAY);
    const { body } = await refreshSession();
    expect(body.user).toEqual(api.account.session.user);
    expect((await getChanges(body.accessToken)).status).toBe(200);
  });

  test('a refresh token expires after a year', async () => {
    api.server.clock.advanceBy(366 * MILLISECONDS_PER_DAY);
    expect(await refreshSession()).toMatchObject(INVALID_TOKEN);
  });

  test('a refresh whose reply was lost can be repeated', async () => {
    await refreshSession();
    const retry = await refreshSession();
    expect((await refreshSession(retry.body.refreshToken)).status).toBe(200);
  });

  test('a delayed duplicate of a refresh does not revoke the token that the phone received', async () => {
    const received = await refreshSession();
    await refreshSession();
    expect((await refreshSession(received.body.refreshToken)).status).toBe(200);
  });

  test('a refresh token stops working once its successor is used', async () => {
    const successor = await refreshSession();
    await refreshSession(successor.body.refreshToken);
    expect(await refreshSession()).toMatchObject(INVALID_TOKEN);
  });

  test('sign-out revokes both tokens', async () => {
    await api.guest.fetchBody('POST', '/auth/logout', api.account.session);
    expect(await getChanges()).toMatchObject(INVALID_TOKEN);
    expect(await refreshSession()).toMatchObject(INVALID_TOKEN);
  });

  test('sign-out leaves other phones signed in', async () => {
    const otherPhone = await api.account.signInAgain();
    await api.guest.fetchBody('POST', '/auth/logout', api.account.session);
    expect((await getChanges(otherPhone.accessToken)).status).toBe(200);
  });

  test('sign-out with an unknown token succeeds', async () => {
    const reply = await api.guest.send('POST', '/auth/logout', { refreshToken: 'unknown' });
    expect(reply.status).toBe(204);
  });
});
