import type { Services } from '../../services/services';

export function startWidgetSync(_services: Services): () => void {
  return () => undefined;
}
