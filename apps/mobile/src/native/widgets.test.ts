import '../../test/phoneLibraryMocks';

import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';

import { toTime } from '../../test/builders';
import { buildWidgetBoard, buildWidgetContent } from '../../test/widgetBuilders';
import { listTexts, loadWidgetRuntime } from '../../test/widgetRuntime';
import type { WidgetContent } from '../services/system';
import { departureWidget } from './departureWidget';
import { createNativeWidgets } from './widgets';

const SMALL = { widgetFamily: 'systemSmall', widgetSize: { width: 160, height: 160 } };
const MEDIUM = { widgetFamily: 'systemMedium', widgetSize: { width: 340, height: 160 } };
const RUNTIME_BUILD_TIMEOUT_MS = 300_000;

const [[, layout, initialProps]] = jest.mocked(createWidget).mock.calls;
const taipei = buildWidgetBoard(['08:10', '08:20', '08:30', '08:40']);
let renderLayout: ReturnType<typeof loadWidgetRuntime>;

beforeAll(() => {
  renderLayout = loadWidgetRuntime(Platform.OS);
}, RUNTIME_BUILD_TIMEOUT_MS);

/** Publishes `content` at 08:00, then draws the widget at `time` as the system would. */
function drawWidget(content: WidgetContent, environment: object = SMALL, time = '08:00') {
  createNativeWidgets().update(content, Date.parse(toTime('08:00')));
  const timestamp = Date.parse(toTime(time));
  const { updateSnapshot, updateTimeline } = jest.mocked(departureWidget);
  const props =
    Platform.OS === 'android'
      ? updateSnapshot.mock.lastCall[0]
      : updateTimeline.mock.lastCall[0].findLast(({ date }) => +date <= timestamp).props;
  return renderLayout(layout, props, { timestamp, ...environment });
}

function listTimes(node: unknown) {
  return listTexts(node).filter((text) => /^\d\d:\d\d$/.test(text));
}

test('the small widget shows the next departure, the one after and the update time', () => {
  expect(listTexts(drawWidget(buildWidgetContent(taipei)))).toEqual([
    'TRA',
    'Taipei',
    '08:10',
    'To Hsinchu',
    'Scheduled · 08:20',
    'Updated 3/8 08:00',
  ]);
});

test('the medium widget shows three departures', () => {
  const widget = drawWidget(buildWidgetContent(taipei), MEDIUM);

  expect(listTimes(widget)).toEqual(['08:10', '08:20', '08:30']);
});

test.each([
  ['08:10', '08:10'],
  ['08:11', '08:20'],
])('at %s the next departure is %s without the app running', (time, expected) => {
  expect(listTimes(drawWidget(buildWidgetContent(taipei), SMALL, time))).toEqual([expected]);
});

test('after the last loaded departure it shows the empty text', () => {
  expect(listTexts(drawWidget(buildWidgetContent(taipei), MEDIUM, '09:00'))).toEqual([
    'TRA',
    'Taipei',
    'Nothing to show',
    'Updated 3/8 08:00',
  ]);
});

test.each([
  ['light', '#FFFDF9'],
  ['dark', '#202428'],
])('the %s widget has the background %s', (colorScheme, expected) => {
  const widget = drawWidget(buildWidgetContent(taipei), { ...SMALL, colorScheme });

  expect(JSON.stringify(widget.props.modifiers)).toContain(expected);
});

test.each([
  ['the board', buildWidgetContent(taipei), 'daohang://stations/TRA%3A1000'],
  ['Favourites when there is no board', buildWidgetContent(), 'daohang://favorites'],
])('a tap opens %s', (_, content, url) => {
  expect(drawWidget(content).props.modifiers).toContainEqual(expect.objectContaining({ url }));
});

test('before the first launch it explains itself in both languages', () => {
  expect(listTexts(renderLayout(layout, initialProps, SMALL))).toEqual([
    expect.stringMatching(/^把車站.*\nStar a station/),
  ]);
});

test('iOS shows the chosen favourite and Android the first', () => {
  const content = buildWidgetContent(taipei, buildWidgetBoard([], { id: 'b', title: 'Banqiao' }));

  const widget = drawWidget(content, { ...SMALL, configuration: { favorite: 'b' } });

  expect(listTexts(widget)[1]).toBe(Platform.OS === 'ios' ? 'Banqiao' : 'Taipei');
});

test('a background task that starts before the stores have loaded still refreshes', async () => {
  const widgets = createNativeWidgets();
  const refresh = jest.fn(async () => undefined);
  const task = jest.mocked(defineTask).mock.lastCall[1]({});

  widgets.setBackgroundRefresh(refresh);
  await task;

  expect(refresh).toHaveBeenCalledTimes(1);
  expect(registerTaskAsync).toHaveBeenCalledWith('refreshWidgets', { minimumInterval: 15 });
});
