import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { WidgetTimelineEntry } from 'expo-widgets';
import { Platform } from 'react-native';

import type { HomeWidgets, WidgetContent } from '../services/system';
import { departureWidget } from './departureWidget';
import { toWidgetProps, type WidgetProps } from './widgetProps';

const TASK_NAME = 'refreshWidgets';
// The shortest interval that Android allows. iOS chooses its own.
const REFRESH_INTERVAL_MIN = 15;
const VISIBLE_DEPARTURE_COUNT = 3;

/** One entry now and one as each departure leaves, which iOS replays without running the app. */
function buildTimeline(content: WidgetContent, nowMs: number): WidgetTimelineEntry<WidgetProps>[] {
  const expiryTimesMs = content.boards
    .flatMap(({ departures }) => departures.map(({ expiresAtMs }) => expiresAtMs))
    .filter((timeMs) => timeMs > nowMs);
  const entryTimesMs = [...new Set([nowMs, ...expiryTimesMs])].sort((a, b) => a - b);
  return entryTimesMs.map((timeMs) => {
    const boards = content.boards.map((board) => ({
      ...board,
      departures: board.departures
        .filter(({ expiresAtMs }) => expiresAtMs > timeMs)
        .slice(0, VISIBLE_DEPARTURE_COUNT),
    }));
    return { date: new Date(timeMs), props: toWidgetProps({ ...content, boards }) };
  });
}

export function createNativeWidgets(): HomeWidgets {
  // A background launch runs the task before the stores have loaded and `refresh` is known.
  let resolveRefresh: HomeWidgets['setBackgroundRefresh'];
  const refreshPromise = new Promise<() => Promise<void>>((resolve) => (resolveRefresh = resolve));
  defineTask(TASK_NAME, async () => {
    const refresh = await refreshPromise;
    await refresh();
    return BackgroundTaskResult.Success;
  });
  return {
    update(content, nowMs) {
      if (Platform.OS === 'android') return departureWidget.updateSnapshot(toWidgetProps(content));
      departureWidget.setConfigurationParameterEnum(
        'favorite',
        content.boards.map(({ id, badge, title, departures }) => ({
          value: id,
          name: `${badge} ${title}`,
          subtitle: departures[0]?.description,
        })),
      );
      departureWidget.updateTimeline(buildTimeline(content, nowMs));
    },
    setBackgroundRefresh(refresh) {
      resolveRefresh(refresh);
      // The rider can forbid background work; the widgets then update whenever the app runs.
      registerTaskAsync(TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MIN }).catch(
        () => undefined,
      );
    },
  };
}
