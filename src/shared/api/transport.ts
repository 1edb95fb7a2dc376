import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { Buffer } from 'buffer';

import { ApiError, NetworkError, UnexpectedResponseError } from './ApiError';
import type { Method, UntypedOptions } from './endpoints';
import type { ErrorBody } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpRequest extends UntypedOptions {
  method: Method;
  /** A path template such as `/orders/{id}`. */
  url: string;
  headers?: Record<string, string>;
  responseType?: 'arraybuffer';
}

/** Resolves for a 2xx response, and otherwise throws one of the errors in `ApiError.ts`. */
export type Transport = (request: HttpRequest) => Promise<AxiosResponse>;

interface TransportConfig {
  serverUrl: string;
  adapter: AxiosAdapter | undefined;
  signal?: AbortSignal;
}

export function createTransport({ serverUrl, adapter, signal }: TransportConfig): Transport {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    adapter,
    signal,
  });

  return async ({ url, path = {}, query, body, ...config }) => {
    const response = await client
      .request({
        ...config,
        url: url.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(path[name]))),
        params: query,
        data: body,
        // Without this header React Native sends a form as URL-encoded text on Android.
        headers: {
          ...config.headers,
          ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
      })
      .catch((error: Error) => {
        throw new NetworkError(`${config.method} ${url} got no response: ${error.message}`);
      });
    checkResponse(response, config.responseType === 'arraybuffer');
    return response;
  };
}

function checkResponse({ status, headers, data }: AxiosResponse<unknown>, isBinary: boolean): void {
  const contentType = String(headers['content-type']);
  if (status < 300 && !contentType.startsWith('text/html')) {
    return;
  }
  const isJson = contentType.startsWith('application/json');
  const body: unknown =
    isJson && isBinary ? JSON.parse(Buffer.from(data as ArrayBuffer).toString()) : data;
  if (isErrorBody(body)) {
    throw new ApiError(status, body);
  }
  throw new UnexpectedResponseError(`Unexpected response: status ${status}, type ${contentType}.`);
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}
