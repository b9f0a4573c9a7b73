/** The native build also bundles this module alone, where only relative imports resolve. */
import { widgets as englishTexts } from '../i18n/en/widgets';
import { widgets as chineseTexts } from '../i18n/zh-Hant/widgets';
import type { WidgetContent } from '../services/system';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/tokens';

export const WIDGET_NAME = 'NextDepartures';

export interface WidgetProps extends WidgetContent {
  palettes: Record<'light' | 'dark', Record<'surface' | 'text' | 'secondaryText', string>>;
}

/** iOS only: the board that the rider chose under Edit Widget. */
export interface WidgetConfiguration {
  favorite?: string;
}

function toPalette(colors: typeof LIGHT_COLORS): WidgetProps['palettes']['light'] {
  return {
    surface: colors.surface,
    text: colors.onSurface,
    secondaryText: colors.onSurfaceVariant,
  };
}

export function toWidgetProps(content: WidgetContent): WidgetProps {
  return { ...content, palettes: { light: toPalette(LIGHT_COLORS), dark: toPalette(DARK_COLORS) } };
}

/** Shown until the app first runs, when its language is still unknown. */
export const INITIAL_WIDGET_PROPS = toWidgetProps({
  boards: [],
  emptyText: `${chineseTexts.noFavorites}\n${englishTexts.noFavorites}`,
  emptyUrl: 'daohang://favorites',
});
