export type TransferRisk = 'safe' | 'tight' | 'missed';

const TIGHT_SLACK_MIN = 3;

/** `slackMin` is the time on the platform: the next departure less the arrival and any walk. */
export function getTransferRisk(slackMin: number): TransferRisk {
  if (slackMin < 0) return 'missed';
  return slackMin <= TIGHT_SLACK_MIN ? 'tight' : 'safe';
}
