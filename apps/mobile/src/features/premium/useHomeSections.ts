export type HomeSection = 'modes' | 'alerts' | 'favorites' | 'nearby';

/** Home's visible sections, in order. */
export function useHomeSections(): HomeSection[] {
  return ['modes', 'alerts', 'favorites', 'nearby'];
}
