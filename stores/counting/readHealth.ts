import { fillGaps, fillableGaps } from '@/game/counting/fillGap';
import { DAY } from '@/game/time/calendar';
import { within } from '@/game/time/ranges';
import type { Health } from '@/services/health/Health';
import type { Gap, StepPoint } from '@/types/ledger';

import { ask } from './ask';
import type { Records } from '../records';

/** A refusal looks like no steps, so it takes some this near a gap to show that Health answers. */
const NEARBY = 7 * DAY;

async function fill(gap: Gap, health: Health, records: Records, signal: AbortSignal) {
  const around = { from: gap.from - NEARBY, to: gap.to + NEARBY };
  const days = await ask(health.readSums(around, 'day'), signal);
  if (!days[0]) return;
  const points: StepPoint[] = [];
  for (const day of within(days, gap)) {
    points.push(...(await ask(health.readSums(day, 'minute'), signal)));
  }
  // Only of time that it forgot is this phone known to have been counting.
  const from = gap.cause === 'forgotten' ? gap.from : Math.max(gap.from, days[0].from);
  records.apply((walker) => fillGaps(walker, { from, to: gap.to }, points));
}

/** Fills what it can of the gaps, once the walker has been asked. */
export async function readHealth(health: Health, records: Records, signal: AbortSignal) {
  if (records.walker().gaps.length === 0) return;
  const healthAccess = await ask(health.access(), signal);
  records.store.setState({ healthAccess });
  if (healthAccess !== 'asked') return;
  for (const gap of fillableGaps(records.walker())) await fill(gap, health, records, signal);
}
