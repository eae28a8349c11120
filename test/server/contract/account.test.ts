import { MILLISECONDS_PER_DAY } from '@waypurse/domain/calendar/day';

import { SessionClient } from '../SessionClient';
import { describeOnBothStores, matchError } from './describeOnBothStores';

const NEW_PASSWORD = 'a brand new password';
const WRONG_PASSWORD = matchError(403, 'wrong_password', 'password');
const ACCOUNT_DELETED = matchError(401, 'account_deleted');

describeOnBothStores('the account', {}, (api) => {
  const changePassword = (password = api.account.credentials.password) =>
    api.account.send('POST', '/account/password', { password, newPassword: NEW_PASSWORD });
  const deleteAccount = (password = api.account.credentials.password) =>
    api.account.send('DELETE', '/account', { password });

  test('a changed password replaces the old one', async () => {
    const { credentials } = api.account;
    expect((await changePassword()).status).toBe(204);

    const oldReply = await api.guest.send('POST', '/auth/login', credentials);
    const newReply = await api.guest.send('POST', '/auth/login', {
      ...credentials,
      password: NEW_PASSWORD,
    });
    expect([oldReply.status, newReply.status]).toEqual([401, 200]);
  });

  test('changing the password ends only the other sessions', async () => {
    const otherPhone = await api.account.signInAgain();
    await changePassword();
    expect((await api.account.send('GET', '/changes')).status).toBe(200);
    expect(await otherPhone.send('GET', '/changes')).toMatchObject(
      matchError(401, 'invalid_token'),
    );
  });

  test('changing the password needs the current one', async () => {
    expect(await changePassword('wrong')).toMatchObject(WRONG_PASSWORD);
  });

  test('deleting the account needs the password', async () => {
    expect(await deleteAccount('wrong')).toMatchObject(WRONG_PASSWORD);
    expect((await api.account.send('GET', '/changes')).status).toBe(200);
  });

  test.each([0, 400])('both tokens report the deletion %i days later', async (dayCount) => {
    expect((await deleteAccount()).status).toBe(204);
    api.server.clock.advanceBy(dayCount * MILLISECONDS_PER_DAY);
    expect(await api.account.send('GET', '/changes')).toMatchObject(ACCOUNT_DELETED);
    expect(await api.guest.send('POST', '/auth/refresh', api.account.session)).toMatchObject(
      ACCOUNT_DELETED,
    );
  });

  test('the email of a deleted account starts again with no records', async () => {
    const { credentials } = api.account;
    await api.account.createRow('expenses');
    await deleteAccount();

    const session = await api.guest.fetchBody('POST', '/auth/signup', credentials);
    const newAccount = new SessionClient(api.server.url, credentials, session);
    expect((await newAccount.pullTable('expenses')).rows).toEqual([]);
  });

  test('an update of the user changes settings and ignores the server’s fields', async () => {
    const { user } = api.account.session;
    const { body } = await api.account.send('PUT', `/users/${user.id}`, {
      monthStartDay: 25,
      email: 'changed',
      currency: 'JPY',
      minorDigits: 0,
    });
    expect(body).toMatchObject({ ...user, monthStartDay: 25, updatedAt: expect.any(String) });
  });

  test('the table routes neither create nor delete a user', async () => {
    const notAllowed = matchError(403, 'not_allowed');
    expect(await api.account.send('POST', '/users', {})).toMatchObject(notAllowed);
    expect(await api.account.send('DELETE', `/users/${api.account.session.user.id}`)).toMatchObject(
      notAllowed,
    );
  });
});
