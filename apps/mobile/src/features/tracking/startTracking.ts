import type { Services } from '../../services/services';

export function startTracking(_services: Services): () => void {
  return () => undefined;
}
