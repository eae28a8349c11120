import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import { generateCredentials } from '../../support/credentials';
import { SessionClient } from '../SessionClient';
import { describeOnBothStores, matchError } from './describeOnBothStores';

describeOnBothStores('sign-up and sign-in', {}, (api) => {
  test('a new account uses pounds', () => {
    expect(api.account.session.user).toMatchObject({ currency: 'GBP', minorDigits: 2 });
  });

  test('a new account stores amounts in the decimals of its currency', async () => {
    const { session } = await SessionClient.signUp(api.server.url, 'JPY');
    expect(session.user).toMatchObject({ currency: 'JPY', minorDigits: 0 });
  });

  test('a new account has the twelve default categories', async () => {
    const { rows } = await api.account.pullTable('categories');
    expect(rows).toMatchObject(Object.values(DEFAULT_CATEGORIES));
  });

  test('only one of several concurrent sign-ups gets an email', async () => {
    const credentials = generateCredentials();
    const replies = await Promise.all(
      [1, 2, 3].map(() => api.guest.send('POST', '/auth/signup', credentials)),
    );
    const refusal = matchError(409, 'email_taken', 'email');
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([refusal, refusal]);
  });

  test.each([
    ['email', 'not an address'],
    ['email', { toString: 1 }],
    ['password', '123456789'],
    ['password', 'x'.repeat(257)],
    ['password', 12345678901],
    ['currency', 'POUNDS'],
  ])('sign-up names an invalid %s', async (field, value) => {
    const reply = await api.guest.send('POST', '/auth/signup', {
      ...generateCredentials(),
      [field]: value,
    });
    expect(reply).toMatchObject(matchError(400, 'invalid_field', field));
  });

  test('sign-in ignores the case of the email and the spaces around it', async () => {
    const { email, password } = api.account.credentials;
    const { body } = await api.guest.send('POST', '/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password,
    });
    expect(body.user).toEqual(api.account.session.user);
  });

  test('a wrong password is refused', async () => {
    const reply = await api.guest.send('POST', '/auth/login', {
      ...api.account.credentials,
      password: 'wrong',
    });
    expect(reply).toMatchObject(matchError(401, 'invalid_credentials'));
  });

  test('an unknown email is refused like a wrong password', async () => {
    const reply = await api.guest.send('POST', '/auth/login', generateCredentials());
    expect(reply).toMatchObject(matchError(401, 'invalid_credentials'));
  });
});
