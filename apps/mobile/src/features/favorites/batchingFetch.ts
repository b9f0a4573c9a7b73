import { createApiClient, readData } from '../../api/client';
import type { Services } from '../../services/services';

const BATCH_WINDOW_MS = 30;
// Fewer requests go alone, where each keeps its ETag and none waits for another's feed.
const MIN_BATCH_SIZE = 4;
// The server's limit.
const MAX_BATCH_SIZE = 30;

interface PendingRequest {
  request: Request;
  resolve: (response: Promise<Response>) => void;
}

/**
 * A `fetch` that sends the requests made at one moment as one. Their responses arrive together,
 * so the cards' refresh timers stay in step and the next round is one request too.
 */
export function createBatchingFetch(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
): Services['fetch'] {
  const api = createApiClient(services);
  const baseUrlLength = services.apiUrl.replace(/\/$/, '').length;
  const queue: PendingRequest[] = [];

  function sendBatch(batch: PendingRequest[]): void {
    const path = batch.map(({ request }) => request.url.slice(baseUrlLength));
    const result = readData(api.GET('/batch', { params: { query: { path } } }));
    batch.forEach(({ resolve }, index) =>
      resolve(
        result.then(({ responses }) => {
          const { status, body } = responses[index]!;
          return new Response(body, { status });
        }),
      ),
    );
  }

  function flushQueue(): void {
    while (queue.length >= MIN_BATCH_SIZE) sendBatch(queue.splice(0, MAX_BATCH_SIZE));
    queue.splice(0).forEach(({ request, resolve }) => resolve(services.fetch(request)));
  }

  return (request) =>
    new Promise((resolve) => {
      if (queue.length === 0) setTimeout(flushQueue, BATCH_WINDOW_MS);
      queue.push({ request, resolve });
    });
}
