import { getContrastRatio, getTextColorOn } from './contrast';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './tokens';

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test.each(Object.entries(TONES))('the %s tone meets WCAG AA', (_tone, { text, background }) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['#1B4F9C', '#FFFFFF'],
  ['#FFDB00', '#000000'],
])('text on %s is %s', (background, expected) => {
  expect(getTextColorOn(background)).toBe(expected);
});
