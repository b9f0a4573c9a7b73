import { Box, Column, Row, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  height,
  openURL,
  padding,
  paddingAll,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { INITIAL_WIDGET_PROPS, WIDGET_NAME, type WidgetProps } from './widgetProps';

/** The function is serialized for the widget runtime, so it can use no module-scope value. */
function DepartureWidget(
  { boards, emptyText, emptyUrl, palettes }: WidgetProps,
  { colorScheme, date, widgetSize }: WidgetEnvironment,
): ReactElement {
  'widget';
  const MEDIUM_MIN_WIDTH = 250;
  const palette = palettes[colorScheme ?? 'light'];
  const board = boards[0];
  // Android has no timeline, so each redraw drops the departures that have left since the update.
  const departures = (board?.departures ?? []).filter(
    ({ expiresAtMs }) => expiresAtMs > (date?.getTime() ?? 0),
  );
  const renderStrong = (text: string, fontSize: number, color = palette.text): ReactElement => (
    <Text color={color} maxLines={1} style={{ fontSize, fontWeight: 'bold' }}>
      {text}
    </Text>
  );
  const renderSecondary = (text: string, maxLines = 1): ReactElement => (
    <Text color={palette.secondaryText} maxLines={maxLines} style={{ fontSize: 12 }}>
      {text}
    </Text>
  );
  const renderDepartures = (): ReactElement | ReactElement[] => {
    const next = departures[0];
    if (!next) return renderSecondary(emptyText, 5);
    if ((widgetSize?.width ?? 0) < MEDIUM_MIN_WIDTH) {
      return (
        <Column>
          {renderStrong(next.time, 32)}
          {renderSecondary(next.description)}
          {renderSecondary(
            [next.status, ...departures.slice(1, 2).map(({ time }) => time)].join(' · '),
          )}
        </Column>
      );
    }
    return departures.slice(0, 3).map(({ time, description, status }, index) => (
      <Row key={index} verticalAlignment="center">
        {renderStrong(time, 20)}
        <Spacer modifiers={[width(10)]} />
        {renderSecondary(`${status} · ${description}`)}
      </Row>
    ));
  };
  return (
    <Column
      verticalArrangement="center"
      modifiers={[
        fillMaxSize(),
        background(palette.surface),
        cornerRadius(16),
        paddingAll(12),
        openURL(board?.url ?? emptyUrl),
      ]}
    >
      {board && (
        <Row verticalAlignment="center">
          <Box modifiers={[background(board.badgeColorHex), cornerRadius(6), padding(6, 2, 6, 2)]}>
            {renderStrong(board.badge, 12, board.badgeTextColorHex)}
          </Box>
          <Spacer modifiers={[width(6)]} />
          {renderStrong(board.title, 14)}
        </Row>
      )}
      <Spacer modifiers={[height(4)]} />
      {renderDepartures()}
      <Spacer modifiers={[height(4)]} />
      {board && renderSecondary(board.updatedText)}
    </Column>
  );
}

export const departureWidget = createWidget(WIDGET_NAME, DepartureWidget, INITIAL_WIDGET_PROPS);
