import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  resetCodeSchema,
} from '@waypurse/domain/api/credentials';
import { DEFAULT_CURRENCY_CODE } from '@waypurse/domain/money/currency';
import { currencyCode, setDefault } from '@waypurse/domain/records/fields';
import type { IRouter } from 'express';
import * as yup from 'yup';

import { parseJsonBody, parseTextFields, requireObject } from '../http/input';
import type { AccountService } from './AccountService';
import type { PasswordResetService } from './PasswordResetService';
import { getSession } from './requireSession';
import type { SessionService } from './SessionService';

const SIGN_UP_FIELDS = {
  email: emailSchema,
  password: newPasswordSchema,
  currency: setDefault(currencyCode, DEFAULT_CURRENCY_CODE),
};
const SIGN_IN_FIELDS = {
  email: emailSchema,
  password: currentPasswordSchema,
  refreshToken: yup.string(),
};
const REFRESH_FIELDS = { refreshToken: yup.string().required('Required') };
const RESET_FIELDS = { email: emailSchema, code: resetCodeSchema, password: newPasswordSchema };
const PASSWORD_CHANGE_FIELDS = { password: currentPasswordSchema, newPassword: newPasswordSchema };

/** The routes that need no access token. */
export function addAuthRoutes(
  router: IRouter,
  accounts: AccountService,
  sessions: SessionService,
  resets: PasswordResetService,
): void {
  router.post('/auth/signup', parseJsonBody, async ({ body, ip = '' }, response) => {
    response.json(await accounts.signUp(parseTextFields(body, SIGN_UP_FIELDS), ip));
  });

  router.post('/auth/login', parseJsonBody, async ({ body, ip = '' }, response) => {
    response.json(await accounts.signIn(parseTextFields(body, SIGN_IN_FIELDS), ip));
  });

  router.post('/auth/refresh', parseJsonBody, async ({ body }, response) => {
    const { refreshToken } = parseTextFields(body, REFRESH_FIELDS);
    response.json(await sessions.refreshSession(refreshToken));
  });

  router.post('/auth/logout', parseJsonBody, async ({ body }, response) => {
    await sessions.endSession(parseTextFields(body, REFRESH_FIELDS).refreshToken);
    response.sendStatus(204);
  });

  router.post('/auth/reset', parseJsonBody, async (request, response) => {
    const body = requireObject('body', request.body);
    if (body.code == null && body.password == null) {
      await resets.sendResetCode(parseTextFields(body, { email: emailSchema }).email);
      response.status(202).json({});
    } else {
      const { email, code, password } = parseTextFields(body, RESET_FIELDS);
      await resets.resetPassword(email, code, password);
      response.sendStatus(204);
    }
  });
}

/** The routes that need an access token and the password. */
export function addAccountRoutes(router: IRouter, accounts: AccountService): void {
  router.post('/account/password', parseJsonBody, async ({ body }, response) => {
    const { password, newPassword } = parseTextFields(body, PASSWORD_CHANGE_FIELDS);
    await accounts.changePassword(getSession(response), password, newPassword);
    response.sendStatus(204);
  });

  router.delete('/account', parseJsonBody, async ({ body = {} }, response) => {
    const { password } = parseTextFields(body, { password: currentPasswordSchema });
    await accounts.deleteAccount(getSession(response), password);
    response.sendStatus(204);
  });
}
