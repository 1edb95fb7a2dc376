import type { Method, OptionsArgument, PathWith, ResponseBody, UntypedOptions } from './endpoints';
import type { Transport } from './transport';

/** For requests that move a file or a page of the replica over a slow connection. */
export const LONG_TIMEOUT_MS = 120_000;

type JsonRequest<M extends Method> = <Path extends PathWith<M>>(
  url: Path,
  ...options: OptionsArgument<M, Path>
) => Promise<ResponseBody<M, Path>>;

export interface DownloadedFile {
  mediaType: string;
  bytes: ArrayBuffer;
}

/** Calls the API with paths, parameters and bodies that are checked against its schema. */
export type ApiClient = { [M in Method]: JsonRequest<M> } & {
  download<M extends 'get' | 'post', Path extends PathWith<M>>(
    method: M,
    url: Path,
    ...options: OptionsArgument<M, Path>
  ): Promise<DownloadedFile>;
};

export function createApiClient(transport: Transport): ApiClient {
  function createJsonRequest(method: Method) {
    return async <Body>(url: string, options?: UntypedOptions): Promise<Body> =>
      (await transport({ method, url, ...options })).data as Body;
  }

  async function downloadFile(
    method: Method,
    url: string,
    options?: UntypedOptions,
  ): Promise<DownloadedFile> {
    const response = await transport({
      method,
      url,
      responseType: 'arraybuffer',
      timeout: LONG_TIMEOUT_MS,
      ...options,
    });
    return {
      mediaType: String(response.headers['content-type']),
      bytes: response.data as ArrayBuffer,
    };
  }

  return {
    get: createJsonRequest('get'),
    post: createJsonRequest('post'),
    patch: createJsonRequest('patch'),
    delete: createJsonRequest('delete'),
    download: downloadFile,
  };
}
