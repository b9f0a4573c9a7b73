import { common } from './common';
import { favorites } from './favorites';
import { home } from './home';
import { location } from './location';
import { planner } from './planner';
import { rail } from './rail';
import { search } from './search';
import { settings } from './settings';
import { stations } from './stations';
import { status } from './status';
import { time } from './time';

export const zhHant = {
  common,
  favorites,
  home,
  location,
  planner,
  rail,
  search,
  settings,
  stations,
  status,
  time,
};
