import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

interface ErrorDescription {
  name?: string;
  code?: string;
  stackFrames?: string;
  cause?: ErrorDescription;
}

/** Omits the message, because those of Drizzle and PostgreSQL quote query parameters. */
export function describeError(error: unknown): ErrorDescription {
  const { name, code, message = '', stack = '', cause } = Object(error) as NodeJS.ErrnoException;
  const messageIndex = stack.indexOf(message);
  return {
    name,
    code,
    stackFrames: messageIndex < 0 ? undefined : stack.slice(messageIndex + message.length).trim(),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** Logs the route's pattern instead of the URL, which holds ids and storage keys. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
