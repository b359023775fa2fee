import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { paths } from '@/api/schema';

import { getRequestPath, Refusal, settleRefusal, settleResponse } from './replies';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };
type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

export interface ServerRequest<Operation> {
  params: Operation extends { parameters: { path: infer Params } } ? Params : undefined;
  query: Operation extends { parameters: { query?: infer Query } } ? NonNullable<Query> : undefined;
  body: Operation extends { requestBody: JsonContent<infer Body> } ? Body : FormData;
  token: string | undefined;
}

type Handler<Operation> = (
  request: ServerRequest<Operation>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;

export interface ReceivedRequest {
  method: string;
  path: string;
  query: unknown;
  body: unknown;
}

export interface Router {
  /** Adds or replaces a route. `handler` returns the response body or throws a `Refusal`. */
  on<M extends Method, Path extends PathWith<M>>(
    method: M,
    path: Path,
    handler: Handler<paths[Path][M]>,
  ): void;
  httpAdapter: AxiosAdapter;
  /** Every request that reached the server, oldest first. */
  requests: ReceivedRequest[];
}

interface Route {
  method: Method;
  pattern: RegExp;
  handler: (request: never) => unknown;
}

function readBody({ data }: InternalAxiosRequestConfig): unknown {
  return typeof data === 'string' ? JSON.parse(data) : data;
}

/** Returns a router whose paths, parameters and bodies are checked against `openapi.json`. */
export function createRouter(): Router {
  const routes: Route[] = [];
  const requests: ReceivedRequest[] = [];

  async function dispatchRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    const path = getRequestPath(config);
    const request = { query: config.params ?? {}, body: readBody(config) };
    requests.push({ method: config.method ?? 'get', path, ...request });

    const route = routes.find(
      ({ method, pattern }) => method === config.method && pattern.test(path),
    );
    if (!route) throw new Refusal(404, 'NOT_FOUND', `No in-memory route for ${path}`);
    const params = route.pattern.exec(path)?.groups;
    const token = config.headers.get('Authorization')?.toString().replace('Bearer ', '');
    return route.handler({ ...request, params, token } as never);
  }

  return {
    on(method, path, handler) {
      const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      routes.unshift({ method, pattern, handler });
    },
    async httpAdapter(config) {
      let body: unknown;
      try {
        body = await dispatchRequest(config);
      } catch (error) {
        if (error instanceof Refusal) return settleRefusal(config, error);
        throw error;
      }
      if (body === undefined) return settleResponse(config, 204, '');
      return settleResponse(config, 200, JSON.stringify(body));
    },
    requests,
  };
}
