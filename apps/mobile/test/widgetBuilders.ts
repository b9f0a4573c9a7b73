import type { WidgetBoard, WidgetContent } from '../src/services/system';
import { toTime } from './builders';

export function buildWidgetBoard(
  times: string[],
  overrides: Partial<WidgetBoard> = {},
): WidgetBoard {
  return {
    id: 'taipei',
    url: 'daohang://stations/TRA%3A1000',
    title: 'Taipei',
    badge: 'TRA',
    badgeColorHex: '#1B4F9C',
    badgeTextColorHex: '#FFFFFF',
    updatedText: 'Updated 3/8 08:00',
    departures: times.map((time) => ({
      expiresAtMs: Date.parse(toTime(time)) + 60_000,
      time,
      description: 'To Hsinchu',
      status: 'Scheduled',
    })),
    ...overrides,
  };
}

export function buildWidgetContent(...boards: WidgetBoard[]): WidgetContent {
  return { boards, emptyText: 'Nothing to show', emptyUrl: 'daohang://favorites' };
}
