import { earlierStepsOnOffer, myStepsIn, unreadDays } from '@/game/duels/myTotal';
import type { Duel } from '@/types/duel';
import { formatCount, formatDate } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

import { useAppState } from '../common/useEngine';

export const useShortfall = (duel: Duel) =>
  useAppState(({ walker }) => {
    const unread = unreadDays(duel, walker);
    const byCause = groupBy(unread, ({ cause }) => cause);
    const sentences = [...byCause].map(([cause, days]) => {
      const dates = days.map(({ date }) => formatDate(date, walker.today.date)).join(', ');
      return `${dates} could not be read in full: ${UNREAD_CAUSES[cause]}.`;
    });
    const earlier = earlierStepsOnOffer(duel, walker);
    if (earlier > 0) sentences.push(`It leaves out the ${formatCount(earlier, 'step')} above.`);
    return {
      lacks: sentences.join(' '),
      total: formatCount(myStepsIn(duel, walker), 'step'),
      isInGap: unread.some(({ cause }) => cause !== 'late'),
      mayBeInBackup: byCause.has('betweenPhones'),
      mayBeOnPhone: byCause.has('late') || byCause.has('accessOff'),
    };
  });
