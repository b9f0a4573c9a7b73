import { useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { COLOR_THEMES, type ColorTheme } from './colorThemes';
import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from './tokens';

const LARGE_TEXT_SCALE = 1.4;
// Paper multiplies this by 5 for a button's radius.
const PAPER_ROUNDNESS = 2;

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Record<ColorRole, string>;
  /** The app's own text size setting; the system's applies on top of it. */
  textScale: number;
}

/** Sets every role that Paper's components read, so that none of its purple shows through. */
export function createTheme(
  isDark: boolean,
  textScale: number,
  colorTheme: ColorTheme = 'ocean',
): AppTheme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const light = { ...LIGHT_COLORS, ...COLOR_THEMES[colorTheme].light };
  const dark = { ...DARK_COLORS, ...COLOR_THEMES[colorTheme].dark };
  const [colors, inverse] = isDark ? [dark, light] : [light, dark];
  const { surface } = colors;
  return {
    ...base,
    roundness: PAPER_ROUNDNESS,
    textScale,
    colors: {
      ...base.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      onTertiaryContainer: colors.tertiary,
      onErrorContainer: colors.error,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      outline: colors.outlineVariant,
      surfaceDisabled: colors.surfaceVariant,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** The factor by which text, and any column sized for it, grows. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useAppTheme().textScale;
}

/** Whether side-by-side content must stack to stay unclipped. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
