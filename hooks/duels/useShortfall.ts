import { plural } from '@lingui/core/macro';

import { earlierStepsOnOffer, myStepsIn, unreadDays } from '@/game/duels/myTotal';
import type { Duel } from '@/types/duel';
import { formatNumber, joinSentences } from '@/utils/format';

import { useAppState } from '../common/useEngine';
import { describeGaps } from '../counting/describeGaps';

export const useShortfall = (duel: Duel) =>
  useAppState((state) => {
    const { walker } = state;
    const unread = unreadDays(duel, walker).map((day) => ({
      ...day,
      first: day.date,
      last: day.date,
    }));
    const causes = new Set(unread.map(({ cause }) => cause));
    const earlier = earlierStepsOnOffer(duel, state);
    const count = formatNumber(earlier);
    const leftOut =
      earlier > 0 &&
      plural(earlier, {
        one: `It leaves out the ${count} step above.`,
        other: `It leaves out the ${count} steps above.`,
      });
    return {
      lacks: joinSentences([describeGaps(unread, walker.today.date), leftOut]),
      total: myStepsIn(duel, walker),
      isInGap: unread.some(({ cause }) => cause !== 'late'),
      mayBeInBackup: causes.has('betweenPhones'),
      mayBeOnPhone: causes.has('late') || causes.has('accessOff'),
    };
  });
