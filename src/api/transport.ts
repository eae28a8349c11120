import type { ErrorResponse } from '@waypurse/domain/api/contract';
import { isPlainObject } from '@waypurse/domain/records/validation';
import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';

import { ApiError, NetworkError } from './errors';

export type Reply = Pick<AxiosResponse<unknown>, 'status' | 'data' | 'headers'>;

/** Sends one request, with no retry. Rejects with an ApiError or a NetworkError. */
export type Transport = (request: AxiosRequestConfig) => Promise<Reply>;

const DEFAULT_TIMEOUT_MS = 20_000;

function isErrorResponse(body: unknown): body is ErrorResponse {
  return isPlainObject(body) && isPlainObject(body.error) && typeof body.error.code === 'string';
}

/** axios leaves the JSON of an error undecoded when the request asked for bytes. */
function readErrorBody({ data, headers, config }: AxiosResponse<unknown>): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  return config.responseType === 'arraybuffer' && isJson
    ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
    : data;
}

export function createHttpTransport(baseURL: string): Transport {
  const client = create({ baseURL, timeout: DEFAULT_TIMEOUT_MS });
  return async (request) => {
    try {
      return await client.request(request);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const body = error.response && readErrorBody(error.response);
      throw error.response && isErrorResponse(body)
        ? new ApiError(error.response.status, body.error)
        : new NetworkError(error.message);
    }
  };
}

/** Returns the reply's JSON. A body without `requiredKey` did not come from the API. */
export async function requestJson<Body>(
  send: Transport,
  requiredKey: keyof Body & string,
  request: AxiosRequestConfig,
): Promise<Body> {
  const { data } = await send(request);
  if (isPlainObject(data) && requiredKey in data) return data as Body;
  throw new NetworkError(`The reply from ${request.url} has no "${requiredKey}"`);
}

/** For a route that answers 202 or 204. Any other success did not come from the API. */
export async function requestNoContent(
  send: Transport,
  request: AxiosRequestConfig,
): Promise<void> {
  const { status } = await send(request);
  if (status !== 202 && status !== 204) {
    throw new NetworkError(`The reply from ${request.url} has status ${status}`);
  }
}
