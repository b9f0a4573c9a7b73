import { COLOR_THEMES } from './colorThemes';
import { getContrastRatio } from './contrast';
import { createTheme } from './theme';

const TEXT_PAIRS = [
  ['primary', 'background'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onSurfaceVariant', 'primaryContainer'],
];

describe.each([false, true])('with isDark=%s', (isDark) => {
  test.each(Object.keys(COLOR_THEMES))('%s meets WCAG AA', (name) => {
    const { colors } = createTheme(isDark, 1, name);
    const ratios = TEXT_PAIRS.map(([text, fill]) => getContrastRatio(colors[text], colors[fill]));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
