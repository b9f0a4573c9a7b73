/** For charts: mid tones that stand out from both themes' cards and from each other. */
export const MODE_CHART_COLORS = {
  tra: '#3B74C9',
  thsr: '#D9650F',
  metro: '#14A06A',
  afr: '#A85A3C',
  bus: '#2F8F9D',
  coach: '#8A6BC4',
  car: '#C24D78',
  scooter: '#B8940F',
  walk: '#868D96',
};
