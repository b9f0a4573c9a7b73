import { readData, type ApiClient, type Schemas } from '../../api/client';
import type { AppLauncher, StoreApp } from '../../services/booking';
import bookingApps from './bookingApps.json';

export interface BookingRequest {
  operator: Schemas['Operator'];
  trainNo: string;
  serviceDate: string;
  originStopId: string;
  destinationStopId: string;
}

// Taroko, Puyuma, Tze-Chiang, Chu-Kuang, Fu-Hsing and EMU3000; local trains have no seats to book.
const RESERVED_TRA_ROUTE_IDS = ['TRA:1', 'TRA:2', 'TRA:3', 'TRA:4', 'TRA:5', 'TRA:11'];

/** The app that sells seats on a route, or undefined if none can be booked. */
export function findBookingApp(
  operator: Schemas['Operator'],
  routeId: string,
): StoreApp | undefined {
  if (operator === 'THSR') return bookingApps.THSR;
  return RESERVED_TRA_ROUTE_IDS.includes(routeId) ? bookingApps.TRA : undefined;
}

async function loadBookingLink(api: ApiClient, request: BookingRequest): Promise<string | null> {
  const { originStopId: origin, destinationStopId: destination, ...train } = request;
  const query = { ...train, origin, destination };
  return (await readData(api.GET('/booking-links', { params: { query } }))).url;
}

/** Opens the train in `app`; without a link the app itself, and without the app its store page. */
export async function openBooking(
  api: ApiClient,
  launcher: AppLauncher,
  app: StoreApp,
  request: BookingRequest,
): Promise<void> {
  const isInstalled = await launcher.checkIsInstalled(app);
  const url = isInstalled !== false && (await loadBookingLink(api, request).catch(() => null));
  if (url) return launcher.openUrl(url);
  return isInstalled ? launcher.openApp(app) : launcher.openStorePage(app);
}
