export type AdResult = 'completed' | 'skipped' | 'failed';

export interface AdGate {
  isOnline(): Promise<boolean>;
  showRewarded(): Promise<AdResult>;
}

/** Cairnstep ships with no ad network. Connecting one means replacing this object. */
export const adGate: AdGate = {
  isOnline: async () => false,
  showRewarded: async () => 'failed',
};
