import { AxiosError, isAxiosError } from 'axios';
import { TimeoutError } from 'es-toolkit';
import { errorResponseSchema } from '../../../contract/errors';
import { ProblemError } from '../../domain/problem';

/** Maps any failure of a request, its token or its response parsing to a ProblemError. */
export function mapRequestError(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new ProblemError(error instanceof TimeoutError ? 'timeout' : 'unknown', {
      cause: error,
    });
  }
  // An AxiosError holds the request body, which holds the photo, so it is not kept as the cause.
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ProblemError(isTimeout ? 'timeout' : 'network_unavailable');
  }
  const body = errorResponseSchema.safeParse(error.response.data);
  return body.success
    ? new ProblemError(body.data.error.code, { suggestions: body.data.error.suggestions })
    : new ProblemError('internal_error');
}
