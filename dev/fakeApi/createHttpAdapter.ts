/** An axios adapter that answers from typed handlers instead of the network. */
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '../../src/shared/api/ApiError';
import type { DownloadedFile } from '../../src/shared/api/client';
import type { Method, PathWith, ResponseBody } from '../../src/shared/api/endpoints';
import type { paths } from '../../src/shared/api/schema';

type RequestBody<Endpoint> = Endpoint extends {
  requestBody?: { content: { 'application/json': infer Body } };
}
  ? Body
  : unknown;

interface FakeRequest<Body = unknown> {
  /** The value of `{id}` in the path, or "". */
  id: string;
  query: Record<string, unknown>;
  body: Body;
  headers: InternalAxiosRequestConfig['headers'];
  onUploadProgress: InternalAxiosRequestConfig['onUploadProgress'];
}

type Handler<Body, Response> = (request: FakeRequest<Body>) => Response | Promise<Response>;

type HandlersOf<M extends Method> = {
  [Path in PathWith<M> as `${M} ${Path}`]?: Handler<
    RequestBody<paths[Path][M]>,
    ResponseBody<M, Path> | DownloadedFile
  >;
};

/**
 * Keyed like "post /orders/{id}/send". A handler throws `ApiError` to answer with that error, and
 * any other error to give no response.
 */
export type FakeHandlers = HandlersOf<'get'> &
  HandlersOf<'post'> &
  HandlersOf<'patch'> &
  HandlersOf<'delete'>;

const JSON_HEADERS = { 'content-type': 'application/json' };

export function createHttpAdapter(handlers: FakeHandlers): AxiosAdapter {
  return async config => {
    const response = { config, status: 200, statusText: '', headers: JSON_HEADERS };
    const isDownload = config.responseType === 'arraybuffer';
    try {
      const data = await callHandler(handlers, config);
      if (!isDownload) {
        return { ...response, data };
      }
      const { mediaType, bytes } = data as DownloadedFile;
      return { ...response, headers: { 'content-type': mediaType }, data: bytes };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw new AxiosError(String(error), AxiosError.ERR_NETWORK);
      }
      const text = JSON.stringify({
        code: error.code,
        message: error.message,
        fields: error.fields,
      });
      return {
        ...response,
        status: error.status,
        data: isDownload ? new TextEncoder().encode(text) : text,
      };
    }
  };
}

function callHandler(handlers: FakeHandlers, config: InternalAxiosRequestConfig): unknown {
  const endpoint = `${config.method} ${config.url}`;
  const [id = ''] = /[\da-f]{8}-[\da-f-]{27}/.exec(endpoint) ?? [];
  const untypedHandlers = handlers as Record<string, Handler<unknown, unknown> | undefined>;
  const handlerKey = id ? endpoint.replace(id, '{id}') : endpoint;
  const handler = untypedHandlers[handlerKey];
  if (!handler) {
    throw new ApiError(404, {
      code: 'not_found',
      message: `The fake API does not cover "${handlerKey}". Use the real server for this.`,
      fields: {},
    });
  }
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  return handler({
    id,
    body,
    query: (config.params ?? {}) as FakeRequest['query'],
    headers: config.headers,
    onUploadProgress: config.onUploadProgress,
  });
}
