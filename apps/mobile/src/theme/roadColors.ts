/** A speed limit sign looks the same in both themes, as it does beside the road. */
export const SPEED_SIGN_COLORS = { ring: '#D92B21', face: '#FFFFFF', text: '#111111' };

/** For lines and bars, where the light theme's text colours are too dark to tell apart. */
export const CONGESTION_COLORS = {
  clear: '#2F9E5F',
  slow: '#E0A012',
  jammed: '#DB3B2E',
  closed: '#9C2A5B',
  unknown: '#8D939A',
};
