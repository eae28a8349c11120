import { AccountService } from '@waypurse/server/src/auth/AccountService';
import { SessionService } from '@waypurse/server/src/auth/SessionService';
import { ApiError as ServerError } from '@waypurse/server/src/http/ApiError';
import { PullService } from '@waypurse/server/src/records/PullService';
import { WriteService } from '@waypurse/server/src/records/WriteService';

import { ApiError } from '@/api/errors';

function copyThroughJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

/** A Transport that calls the server's services without a socket, whose timing no seed controls. */
export function createDirectTransport(parts) {
  const sessions = new SessionService(parts);
  const accounts = new AccountService(parts, sessions);
  const writes = new WriteService(parts);
  const pulls = new PullService(parts);

  async function routeRequest({ url, params, headers }, body) {
    if (url === '/auth/signup') return accounts.signUp(body, 'simulation');
    if (url === '/auth/login') return accounts.signIn(body, 'simulation');
    if (url === '/auth/refresh') return sessions.refreshSession(body.refreshToken);
    if (url === '/auth/logout') return sessions.endSession(body.refreshToken);

    const { userId } = await sessions.verifyToken('access', headers.Authorization.split(' ')[1]);
    if (url === '/batch') return writes.applyBatch(userId, body, { includeRows: false });
    if (url === '/changes') return pulls.getChanges(userId);
    if (url === '/account/currency') return writes.changeCurrency(userId, body.currency);
    return pulls.getPackedPage(userId, url.slice(1), params);
  }

  return async (request) => {
    try {
      const data = copyThroughJson(await routeRequest(request, copyThroughJson(request.data)));
      return { status: data ? 200 : 204, data };
    } catch (error) {
      throw error instanceof ServerError
        ? new ApiError(error.status, error.toResponse().error)
        : error;
    }
  };
}
