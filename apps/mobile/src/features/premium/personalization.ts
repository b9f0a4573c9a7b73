import { createPersistedStore } from '../../storage/persistedStore';
import type { ColorTheme } from '../../theme/colorThemes';
import { useIsPremium } from './entitlement';

export type HomeSection = 'modes' | 'alerts' | 'favorites' | 'nearby';

interface Personalization {
  colorTheme: ColorTheme;
  sectionOrder: HomeSection[];
  hiddenSections: HomeSection[];
}

const DEFAULT_PERSONALIZATION: Personalization = {
  colorTheme: 'ocean',
  sectionOrder: ['modes', 'alerts', 'favorites', 'nearby'],
  hiddenSections: [],
};

export const useSavedPersonalization = createPersistedStore({
  name: 'personalization',
  version: 1,
  initialState: DEFAULT_PERSONALIZATION,
});

/** The choices in effect. Without Premium the defaults apply and the saved choices are kept. */
export function usePersonalization(): Personalization {
  const saved = useSavedPersonalization();
  return useIsPremium() ? saved : DEFAULT_PERSONALIZATION;
}

export function moveSection(section: HomeSection, newIndex: number): void {
  useSavedPersonalization.setState(({ sectionOrder }) => {
    const others = sectionOrder.filter((other) => other !== section);
    return { sectionOrder: [...others.slice(0, newIndex), section, ...others.slice(newIndex)] };
  });
}

export function setSectionVisible(section: HomeSection, isVisible: boolean): void {
  useSavedPersonalization.setState(({ hiddenSections }) => {
    const others = hiddenSections.filter((other) => other !== section);
    return { hiddenSections: isVisible ? others : [...others, section] };
  });
}
