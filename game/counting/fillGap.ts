import type { Gap, Span, StepPoint } from '@/types/ledger';
import type { DateKey, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { raiseSpans } from './credit';
import { closeGaps } from './gaps';
import { retire, startOf } from './ledger';
import { withActiveMinutes } from './minutes';
import { sharePoints } from './points';
import { layOutStretch } from './travel';
import { hasHours } from '../days/day';
import { dayOn } from '../days/pastDays';
import { startOfDate } from '../time/calendar';
import { within } from '../time/ranges';
import { rebuildAwards } from '../walker/judgeDays';
import { withLedger } from '../walker/walker';

/** The gaps, or parts of them, that the ledger's own readings no longer cover. */
export const fillableGaps = ({ gaps, ledger }: Pick<Walker, 'gaps' | 'ledger'>): Gap[] =>
  ledger.doubt ? [] : within(gaps, { from: 0, to: startOf(ledger) });

/** A day stored without hours may hold any of its steps already, unless the gap began during it. */
function sharedWithDayTotals(walker: Walker, gap: Gap, spans: readonly Span[]) {
  const isShared = memoizeLast((date: DateKey) => {
    const day = dayOn(walker, date);
    return !!day && !hasHours(day) && gap.from <= startOfDate(date, gap.zones[0]);
  });
  return spans.map((span) => ({ ...span, isShared: isShared(span.date) }));
}

function fillGap(walker: Walker, gap: Gap, points: StepPoint[]): Walker {
  const cut = layOutStretch(walker, gap, points);
  const spans = sharedWithDayTotals(walker, gap, cut.spans);
  const raised = raiseSpans(cut.walker, spans, sharePoints(points, spans));
  const filled = withActiveMinutes(raised.walker, raised.spans, points);
  const noted = withLedger(filled, { retired: retire(filled.ledger, raised.spans) });
  return rebuildAwards(closeGaps(noted, gap), gap.first);
}

/** Counts the gaps in a range from points of a minute. Their days earn what any other would. */
export const fillGaps = (walker: Walker, range: TimeRange, points: StepPoint[]) =>
  within(fillableGaps(walker), range).reduce((next, gap) => fillGap(next, gap, points), walker);
