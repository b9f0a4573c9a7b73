import { alerts } from './alerts';
import { bikes } from './bikes';
import { booking } from './booking';
import { bus } from './bus';
import { common } from './common';
import { fares } from './fares';
import { favorites } from './favorites';
import { freeway } from './freeway';
import { history } from './history';
import { home } from './home';
import { location } from './location';
import { map } from './map';
import { metro } from './metro';
import { nearby } from './nearby';
import { planner } from './planner';
import { premium } from './premium';
import { rail } from './rail';
import { search } from './search';
import { settings } from './settings';
import { shortcuts } from './shortcuts';
import { stationPairs } from './stationPairs';
import { stations } from './stations';
import { status } from './status';
import { time } from './time';
import { tracking } from './tracking';
import { widgets } from './widgets';

export const en = {
  alerts,
  bikes,
  booking,
  bus,
  common,
  fares,
  favorites,
  freeway,
  history,
  home,
  location,
  map,
  metro,
  nearby,
  planner,
  premium,
  rail,
  search,
  settings,
  shortcuts,
  stationPairs,
  stations,
  status,
  time,
  tracking,
  widgets,
};
