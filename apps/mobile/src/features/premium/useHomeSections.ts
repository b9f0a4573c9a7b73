import { usePersonalization, type HomeSection } from './personalization';

export type { HomeSection };

/** Home's visible sections, in order. */
export function useHomeSections(): HomeSection[] {
  const { sectionOrder, hiddenSections } = usePersonalization();
  return sectionOrder.filter((section) => !hiddenSections.includes(section));
}
