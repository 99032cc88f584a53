import { t } from '@lingui/core/macro';

import { datesOfGaps } from '@/game/counting/gaps';
import type { DateKey, DateRange } from '@/types/time';
import type { Gap } from '@/types/timeline';
import { formatDateRange, formatList, joinSentences } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

const MOST_NAMED = 6;

export const describeDates = (ranges: readonly DateRange[], today?: DateKey) =>
  formatList([
    ...(ranges.length > MOST_NAMED ? ['…'] : []),
    ...ranges.slice(-MOST_NAMED).map((range) => formatDateRange(range, today)),
  ]);

/** The dates for each cause, and the cause. */
export const describeGaps = (
  gaps: readonly Pick<Gap, 'first' | 'last' | 'cause'>[],
  today: DateKey,
) =>
  joinSentences(
    [...groupBy(gaps, (gap) => gap.cause)].flatMap(([cause, ofCause]) => {
      const dates = describeDates(datesOfGaps(ofCause), today);
      return [t`${dates} could not be read in full.`, UNREAD_CAUSES[cause]];
    }),
  );
