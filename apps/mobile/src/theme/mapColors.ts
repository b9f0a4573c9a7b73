import { getContrastRatio } from './contrast';
import type { AppTheme } from './theme';

const MIN_GRAPHIC_CONTRAST = 3.5;
const LIGHTEN_STEP = 0.12;

function lightenColor(colorHex: string): string {
  return colorHex.replace(/[0-9a-f]{2}/gi, (channelHex) => {
    const channel = parseInt(channelHex, 16);
    return Math.ceil(channel + (255 - channel) * LIGHTEN_STEP)
      .toString(16)
      .padStart(2, '0');
  });
}

/** `colorHex`, lightened in the dark theme until it stands out from the land. */
export function getMapColor(colorHex: string, { dark, colors }: AppTheme): string {
  let color = colorHex;
  while (dark && getContrastRatio(color, colors.mapLand) < MIN_GRAPHIC_CONTRAST) {
    color = lightenColor(color);
  }
  return color;
}

export const MAP_LAYER_COLORS = { bus: '#2E6B62', coach: '#6B4FA0', bike: '#8A5800' };
