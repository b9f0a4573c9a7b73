import createClient, { type Client } from 'openapi-fetch';

import { useServices, type Services } from '../services/services';
import type { components, paths } from './schema';

/** The API's records by name, such as `Schemas['Station']`. */
export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

// The server itself waits up to 10 s for a live feed.
const REQUEST_TIMEOUT_MS = 15_000;

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorBody']['code'] | undefined,
    message: string,
  ) {
    super(message);
  }
}

export function createApiClient(services: Pick<Services, 'apiUrl' | 'fetch'>): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiUrl,
    async fetch(request) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        return await services.fetch(new Request(request, { signal: controller.signal }));
      } finally {
        clearTimeout(timer);
      }
    },
  });
}

export function useApiClient(): ApiClient {
  return createApiClient(useServices());
}

/** Resolves to the body of a successful response, or rejects with an `ApiError`. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: Schemas['ErrorBody']; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data === undefined) {
    throw new ApiError(response.status, error?.code, error?.message ?? `HTTP ${response.status}`);
  }
  return data;
}

export function getErrorCode(error: unknown): ApiError['code'] {
  return error instanceof ApiError ? error.code : undefined;
}
