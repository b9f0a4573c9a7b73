/** The design's values. LOOK.md says how they are used. */

export const LIGHT_COLORS = {
  background: '#F5F1E8',
  surface: '#FFFDF9',
  surfaceVariant: '#ECE6D9',
  onSurface: '#1D2126',
  onSurfaceVariant: '#585E66',
  outlineVariant: '#DAD2C1',
  primary: '#0E5A9E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCE9F5',
  tertiary: '#B8440A',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FCE6D6',
  success: '#1C7140',
  successContainer: '#DDEFE2',
  warning: '#8A5800',
  warningContainer: '#FBEDCB',
  error: '#B3261E',
  errorContainer: '#FADFDC',
  backdrop: 'rgba(29, 33, 38, 0.45)',
  mapWater: '#D5E3EA',
  mapLand: '#F0E8D3',
  mapCoastline: '#BCA982',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorRole, string> = {
  background: '#16191C',
  surface: '#202428',
  surfaceVariant: '#2B3035',
  onSurface: '#ECEDEE',
  onSurfaceVariant: '#A7ADB4',
  outlineVariant: '#393F45',
  primary: '#7DB5E8',
  onPrimary: '#0B2238',
  primaryContainer: '#1C3852',
  tertiary: '#FF9A5C',
  onTertiary: '#2E1404',
  tertiaryContainer: '#43260F',
  success: '#6FCB92',
  successContainer: '#183524',
  warning: '#EDBD5A',
  warningContainer: '#3B2F10',
  error: '#FF8F86',
  errorContainer: '#451B18',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  mapWater: '#14212A',
  mapLand: '#292D25',
  mapCoastline: '#525A46',
};

export const BRAND_COLORS = { background: '#0E5A9E', outline: '#FFFFFF', dot: '#FF9A5C' };

export const OPERATOR_COLORS = {
  TRA: '#1B4F9C',
  THSR: '#C8500A',
  TRTC: '#0070BD',
  TYMC: '#8246AF',
  TMRT: '#4F7F1C',
  KRTC: '#D30547',
  NTMC: '#FFDB00',
  LRT_DANHAI: '#D3382C',
  LRT_KAOHSIUNG: '#7CBD52',
  LRT_ANKENG: '#C3B091',
  AFR: '#8C3B1F',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 6, control: 10, card: 16, pill: 999 };
export const TOUCH_TARGET = 44;

export const TEXT_VARIANTS = {
  hero: { fontSize: 48, lineHeight: 54, fontWeight: '800' },
  screenTitle: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  time: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  header: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionBold: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The text and background roles of each status tone. */
export const TONES = {
  neutral: { text: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { text: 'primary', background: 'primaryContainer' },
  success: { text: 'success', background: 'successContainer' },
  warning: { text: 'warning', background: 'warningContainer' },
  error: { text: 'error', background: 'errorContainer' },
  arriving: { text: 'onTertiary', background: 'tertiary' },
} as const satisfies Record<string, { text: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
