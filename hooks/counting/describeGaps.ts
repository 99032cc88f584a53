import { datesOfGaps } from '@/game/counting/gaps';
import type { Gap } from '@/types/ledger';
import type { DateKey, DateRange } from '@/types/time';
import { formatDateRange } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

const MOST_NAMED = 6;

export const describeDates = (ranges: readonly DateRange[], today?: DateKey) =>
  [
    ...ranges.slice(-MOST_NAMED).map((range) => formatDateRange(range, today)),
    ...(ranges.length > MOST_NAMED ? ['and some earlier days'] : []),
  ].join(', ');

/** One sentence for each cause. */
export const describeGaps = (gaps: readonly Gap[], today: DateKey) =>
  [...groupBy(gaps, (gap) => gap.cause)]
    .map(([cause, ofCause]) => ({ cause, dates: describeDates(datesOfGaps(ofCause), today) }))
    .filter(({ dates }) => dates)
    .map(({ cause, dates }) => `${dates} could not be read in full: ${UNREAD_CAUSES[cause]}.`)
    .join(' ');
