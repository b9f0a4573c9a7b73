import type { shortcuts as source } from '../zh-Hant/shortcuts';

export const shortcuts: typeof source = {
  title: 'Shortcuts',
  none: 'None yet',
  create: 'Save as shortcut',
  edit: 'Edit shortcut',
  editNamed: 'Edit {{name}}',
  name: 'Name',
  namePlaceholder: 'For example, Work',
  nameHint:
    'Pick a short name that is easy to say. The assistant and the app icon’s menu both use it.',
  errors: {
    empty: 'Enter a name.',
    duplicate: 'Another shortcut has this name.',
  },
  save: 'Save',
  delete: 'Delete shortcut',
  saved: 'Saved “{{name}}”',
  notSaved: '“{{name}}” isn’t saved',
  deleted: 'Deleted “{{name}}”',
  syncFailed: 'Couldn’t update the system’s shortcuts',
  empty: {
    title: 'No commute shortcuts yet',
    body: 'Name a favourite board or a trip plan, and open it with one phrase.',
  },
  addFrom: 'Add from a favourite or a plan',
  fromPlan: {
    title: 'Plan a trip',
    body: 'Choose both ends, then tap the microphone',
  },
  phrase: '“Start {{name}} in Daohang”',
  inLauncher: 'Touch and hold the Daohang icon',
  builtIn: {
    station: 'Station',
    departures: 'Departures',
    nearbyBus: 'Nearby bus stops',
    nearbyBikes: 'Nearby bikes',
  },
  ios: {
    heading: 'Ask Siri',
    station: '“Find a station in Daohang”',
    departures: '“Next departures in Daohang”',
    nearbyBus: '“Nearby bus stops in Daohang”',
    nearbyBikes: '“Nearby bikes in Daohang”',
  },
  android: {
    heading: 'From the Daohang icon',
    station: 'Starts a search for a station',
    departures: 'Shows what leaves next from your favourites',
    nearbyBus: 'Shows arrivals at the stops around you',
    nearbyBikes: 'Shows bikes and docks around you',
  },
};
