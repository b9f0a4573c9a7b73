/** The iOS layout. Android's is in departureWidget.android.tsx. */
import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import {
  INITIAL_WIDGET_PROPS,
  WIDGET_NAME,
  type WidgetConfiguration,
  type WidgetProps,
} from './widgetProps';

/** The function is serialized for the widget extension, so it can use no module-scope value. */
function DepartureWidget(
  { boards, emptyText, emptyUrl, palettes }: WidgetProps,
  environment: WidgetEnvironment<WidgetConfiguration>,
): ReactElement {
  'widget';
  const palette = palettes[environment.colorScheme ?? 'light'];
  const board = boards.find(({ id }) => id === environment.configuration?.favorite) ?? boards[0];
  const departures = board?.departures ?? [];
  const renderStrong = (text: string, size: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        lineLimit(1),
        foregroundStyle(palette.text),
      ]}
    >
      {text}
    </Text>
  );
  const renderSecondary = (text: string, lineCount = 1): ReactElement => (
    <Text
      modifiers={[font({ size: 12 }), lineLimit(lineCount), foregroundStyle(palette.secondaryText)]}
    >
      {text}
    </Text>
  );
  const renderDepartures = (): ReactElement | ReactElement[] => {
    const next = departures[0];
    if (!next) return renderSecondary(emptyText, 5);
    if (environment.widgetFamily === 'systemSmall') {
      return (
        <VStack alignment="leading" spacing={0}>
          {renderStrong(next.time, 34)}
          {renderSecondary(next.description)}
          {renderSecondary(
            [next.status, ...departures.slice(1, 2).map(({ time }) => time)].join(' · '),
          )}
        </VStack>
      );
    }
    return departures.slice(0, 3).map(({ time, description, status }, index) => (
      <HStack key={index} spacing={10}>
        {renderStrong(time, 20)}
        {renderSecondary(description)}
        <Spacer />
        {renderSecondary(status)}
      </HStack>
    ));
  };
  // A tinted home screen draws text and its background in one colour.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' }),
        containerBackground(palette.surface, 'widget'),
        widgetURL(board?.url ?? emptyUrl),
      ]}
    >
      {board && (
        <HStack spacing={6}>
          <Text
            modifiers={[
              font({ size: 12, weight: 'bold' }),
              lineLimit(1),
              foregroundStyle(isTinted ? palette.text : board.badgeTextColorHex),
              padding({ horizontal: 6, vertical: 2 }),
              background(isTinted ? 'clear' : board.badgeColorHex),
              cornerRadius(6),
            ]}
          >
            {board.badge}
          </Text>
          {renderStrong(board.title, 14)}
        </HStack>
      )}
      <Spacer minLength={0} />
      {renderDepartures()}
      <Spacer minLength={0} />
      {board && renderSecondary(board.updatedText)}
    </VStack>
  );
}

export const departureWidget = createWidget(WIDGET_NAME, DepartureWidget, INITIAL_WIDGET_PROPS);
