import { DARK_COLORS, LIGHT_COLORS } from './tokens';

type PrimaryColors = Record<'primary' | 'onPrimary' | 'primaryContainer', string>;

/** A colour theme replaces only the primary roles, so that status colours keep their meaning. */
export const COLOR_THEMES = {
  ocean: { light: LIGHT_COLORS, dark: DARK_COLORS },
  lake: {
    light: { primary: '#0B6470', onPrimary: '#FFFFFF', primaryContainer: '#D8ECEC' },
    dark: { primary: '#6CCAD3', onPrimary: '#06282C', primaryContainer: '#163A3F' },
  },
  taro: {
    light: { primary: '#67439B', onPrimary: '#FFFFFF', primaryContainer: '#EAE1F5' },
    dark: { primary: '#C3A8EE', onPrimary: '#26133F', primaryContainer: '#382A52' },
  },
  blossom: {
    light: { primary: '#A12A62', onPrimary: '#FFFFFF', primaryContainer: '#F8E0EA' },
    dark: { primary: '#F29FC3', onPrimary: '#3C0C22', primaryContainer: '#4A2134' },
  },
  slate: {
    light: { primary: '#39434E', onPrimary: '#FFFFFF', primaryContainer: '#E1E4E8' },
    dark: { primary: '#C5CED8', onPrimary: '#1A2027', primaryContainer: '#363E47' },
  },
} satisfies Record<string, Record<'light' | 'dark', PrimaryColors>>;

export type ColorTheme = keyof typeof COLOR_THEMES;
