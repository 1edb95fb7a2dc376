import type { ErrorBody } from './types';

/** The server answered a request with its error shape. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fields: ErrorBody['fields'];

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
  }
}

/** A request got no response: there is no connection, or it timed out. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** The response came from something other than the API, such as a proxy or a Wi-Fi portal. */
export class UnexpectedResponseError extends Error {
  override readonly name = 'UnexpectedResponseError';
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
