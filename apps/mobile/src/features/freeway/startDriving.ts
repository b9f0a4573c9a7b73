import type { Services } from '../../services/services';

export function startDriving(_services: Services): () => void {
  return () => undefined;
}
