/** A speed limit sign looks the same in both themes, as it does beside the road. */
export const SPEED_SIGN_COLORS = { ring: '#D92B21', face: '#FFFFFF', text: '#111111' };
