import type { AwaySummary } from '@/game/news/absence';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { formatCount, formatDateRange, formatXp } from '@/utils/format';

import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';

const describe = ({ steps, xp, goalsMet, unread }: AwaySummary) =>
  [
    steps > 0 && `${formatCount(steps, 'step')} counted, for ${formatXp(xp)}.`,
    goalsMet > 0 && `You reached your goal on ${formatCount(goalsMet, 'day')}.`,
    unread && `${formatDateRange(unread)} could not be read: the phone had forgotten.`,
  ]
    .filter(Boolean)
    .join(' ');

export function AwayCard() {
  const { celebrations } = useEngine();
  const away = useAppState((state) => state.away);
  if (!away) return null;
  return (
    <Banner
      tint="mintWash"
      icon="footsteps"
      title="While you were away"
      text={describe(away)}
      trailing={<IconButton icon="close" label="Dismiss" onPress={celebrations.dismissAway} />}
      testID="away-card"
    />
  );
}
