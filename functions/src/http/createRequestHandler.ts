import type { HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ApiError, type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '../../../contract/errors';
import type { Dependencies } from './Dependencies';
import { describeError } from './describeError';
import type { Endpoint } from './endpoints';

type RequestHandler = (...parameters: Parameters<HttpsFunction>) => Promise<void>;

/** Wraps `endpoint` with the method check, authentication and the error format. */
export function createRequestHandler(
  endpoint: Endpoint<unknown>,
  dependencies: Dependencies,
): RequestHandler {
  return async (request, response) => {
    const receivedAtMs = Date.now();
    response.set('Cache-Control', 'no-store');
    try {
      if (request.method !== endpoint.method) {
        response.set('Allow', endpoint.method);
        throw new ApiError('method_not_allowed', `the method must be ${endpoint.method}`);
      }
      const userId = await dependencies.verifyIdToken(getBearerToken(request.get('Authorization')));
      response.json(await endpoint.handle(dependencies, { userId, receivedAtMs }, request.body));
    } catch (error) {
      const { code, message, suggestions } =
        error instanceof ApiError ? error : reportUnexpectedError(error);
      const body: ErrorResponse = { error: { code, message, suggestions } };
      response.status(HTTP_STATUS_BY_ERROR_CODE[code]).json(body);
    }
  };
}

function getBearerToken(authorizationHeader = ''): string {
  const match = /^Bearer (\S+)$/i.exec(authorizationHeader);
  if (!match) {
    throw new ApiError('unauthenticated', 'the Authorization header must be "Bearer <ID token>"');
  }
  return match[1];
}

function reportUnexpectedError(error: unknown): ApiError {
  logger.error('The request failed unexpectedly', describeError(error));
  return new ApiError('internal_error', 'the request failed unexpectedly');
}
