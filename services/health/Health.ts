import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';

/** iOS never says how the walker answered: a refusal reads as no steps. */
export type HealthAccess = 'unavailable' | 'askable' | 'asked';

/** Minutes are the clock's. Days run from the start of the range, in the phone's present zone. */
export type SumInterval = 'minute' | 'day';

/** The steps in Apple Health, without those typed in by hand. Nothing is ever written to it. */
export interface Health {
  access(): Promise<HealthAccess>;
  /** The system shows its sheet only the first time. */
  requestAccess(): Promise<HealthAccess>;
  /**
   * Whole, non-zero sums inside the range, oldest first. Rejects unless access has been asked for,
   * and while the phone is locked.
   */
  readSums(range: TimeRange, interval: SumInterval): Promise<StepPoint[]>;
}
