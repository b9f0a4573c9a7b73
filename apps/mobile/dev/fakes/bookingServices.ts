import { showMessage } from '../../src/components/MessageBar';
import type { BookingServices } from '../../src/services/booking';

async function reportLaunch(target: string): Promise<void> {
  showMessage({ text: `Dev: would open ${target}` });
}

export function createFakeBookingServices(): BookingServices {
  return {
    appLauncher: {
      checkIsInstalled: async () => true,
      openApp: (app) => reportLaunch(app.androidPackage),
      openStorePage: (app) => reportLaunch(`the store page of ${app.androidPackage}`),
      openUrl: reportLaunch,
    },
  };
}
