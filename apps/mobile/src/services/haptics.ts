export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Haptics {
  play: (feedback: HapticFeedback) => void;
}
