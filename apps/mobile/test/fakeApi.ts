import { buildNetwork } from './builders';

/** By path: a JSON body, or a function that returns one or a `Response`. */
export type ApiRoutes = Record<string, object | ((url: URL) => object | Promise<object>)>;

export function buildErrorResponse(status: number, code = 'unavailable') {
  return Response.json({ code, message: code, parameter: null }, { status });
}

/** A `fetch` that records its requests. A path without a route gets a 404. */
export function createFakeApi(routes: ApiRoutes) {
  const api = {
    routes: { '/network': buildNetwork(), ...routes } as ApiRoutes,
    requests: [] as URL[],
    countRequests: (path: string) => api.requests.filter((url) => url.pathname === path).length,
    async fetch(request: Request) {
      const url = new URL(request.url);
      api.requests.push(url);
      const route = api.routes[url.pathname] ?? buildErrorResponse(404, 'notFound');
      const body = typeof route === 'function' ? await route(url) : route;
      return body instanceof Response ? body : Response.json(body);
    },
  };
  return api;
}
