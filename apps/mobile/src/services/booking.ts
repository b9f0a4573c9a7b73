/** Another app, as each store identifies it. */
export interface StoreApp {
  androidPackage: string;
  appStoreId: string;
}

export interface AppLauncher {
  /** Undefined where the system does not tell, as on iOS for an app without a URL scheme. */
  checkIsInstalled: (app: StoreApp) => Promise<boolean | undefined>;
  /** Requires an app that `checkIsInstalled` has confirmed. */
  openApp: (app: StoreApp) => Promise<void>;
  openStorePage: (app: StoreApp) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
}

export interface BookingServices {
  appLauncher: AppLauncher;
}
