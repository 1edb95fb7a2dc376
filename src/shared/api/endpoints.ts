/** Derives each endpoint's request and response types from the generated schema. */
import type { AxiosRequestConfig } from 'axios';

import type { paths } from './schema';

export type Method = 'get' | 'post' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];

type TransportOptions = Pick<
  AxiosRequestConfig,
  'timeout' | 'onUploadProgress' | 'onDownloadProgress'
>;

/** The options of any endpoint, as the transport sees them. */
export interface UntypedOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

type ParameterOptions<Endpoint> = Endpoint extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOption<Endpoint> = Endpoint extends { requestBody?: never }
  ? { body?: never }
  : Endpoint extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : { body: FormData };

type Options<Endpoint> = UntypedOptions & ParameterOptions<Endpoint> & BodyOption<Endpoint>;

/** The options argument, which is optional for an endpoint without required input. */
export type OptionsArgument<M extends Method, Path extends keyof paths> =
  Record<never, never> extends Options<paths[Path][M]>
    ? [options?: Options<paths[Path][M]>]
    : [options: Options<paths[Path][M]>];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

export type ResponseBody<M extends Method, Path extends keyof paths> = paths[Path][M] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
