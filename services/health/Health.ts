import type { DatedSteps } from '@/types/diary';
import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';

/**
 * iOS never says how the walker answered: it is `asked` once the sheet was shown, and a refusal
 * reads as no steps. Android is `asked` only while steps may be read, and `askable` after a refusal.
 */
export type HealthAccess = 'unavailable' | 'needsUpdate' | 'askable' | 'asked';

/**
 * The steps in the phone's health store, without those typed in. Nothing is ever written to it.
 * A read rejects on any failure, and unless access is `asked`.
 */
export interface Health {
  kind: 'appleHealth' | 'healthConnect';
  access(): Promise<HealthAccess>;
  /** iOS shows its sheet only once, and Android stops after two refusals. */
  requestAccess(): Promise<HealthAccess>;
  /** Opens where the walker changes access, or updates Health Connect. */
  openSettings(): Promise<void>;
  /**
   * One list for each device or app: every record that touches the range, unclipped, oldest first,
   * in whole steps. Records may span a day or end in the future. Any that overlap share no step.
   */
  readRecords(range: TimeRange): Promise<StepPoint[][]>;
  /**
   * For each date with steps, the largest total of any one device or app, oldest first. The range
   * runs from one midnight to another in `zone`, which is the phone's present one.
   */
  readDays(range: TimeRange, zone: string): Promise<DatedSteps[]>;
}
