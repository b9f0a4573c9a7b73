/** The logo on a 100 × 100 grid: Taiwan's outline, with a dot at Taipei. */
export const BRAND_MARK = {
  outlinePath: 'M61 19C47 24 31 44 30 61C30 71 37 78 43 84C55 72 65 53 69 34',
  outlineWidth: 7,
  dot: { cx: 66, cy: 24, r: 9.5 },
};
