const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

/** WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(colorHex: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(colorHex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

export function getContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** White where it is legible on `backgroundHex`, otherwise black. */
export function getTextColorOn(backgroundHex: string): string {
  return getContrastRatio(backgroundHex, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}
