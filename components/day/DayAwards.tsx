import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TIER_NAMES } from '@/config/challenges';
import { starOf } from '@/game/sky/nightSky';
import { earnedOn } from '@/game/stats/earnedOn';
import { useAppState } from '@/hooks/common/useEngine';
import { UNNAMED } from '@/hooks/duels/useDuel';
import type { DateKey } from '@/types/time';
import { formatNumber, isolate } from '@/utils/format';

interface DayAwardsProps {
  date: DateKey;
}

export function DayAwards({ date }: DayAwardsProps) {
  const earned = earnedOn(
    useAppState(({ walker }) => walker),
    date,
  );
  if (Object.values(earned).flat().length === 0) return null;
  const [lowest, highest] = [earned.ranks[0], earned.ranks.at(-1)];

  return (
    <Section title="Earned">
      {highest && (
        <ListRow
          icon="diamond-outline"
          title={
            lowest === highest
              ? `Level ${highest.level}`
              : `Levels ${lowest?.level} to ${highest.level}`
          }
          detail={earned.ranks.map((rank) => rank.rankName).join(', ')}
        />
      )}
      {earned.stars.map((number) => {
        const star = starOf(number);
        const detail = [star?.name, star?.constellation.name].filter(Boolean).join(', in ');
        return (
          <ListRow
            key={number}
            icon="star-outline"
            title={`Star ${formatNumber(number)}`}
            detail={detail || undefined}
          />
        );
      })}
      {earned.constellations.map(({ name }) => (
        <ListRow key={name} icon="sparkles-outline" title={name} detail="Constellation finished" />
      ))}
      {earned.challenges.map(({ id, title, tier }) => (
        <ListRow
          key={id}
          icon="flag-outline"
          title={title}
          detail={`${TIER_NAMES[tier]} challenge`}
        />
      ))}
      {earned.badges.map(({ id, title }) => (
        <ListRow key={id} icon="ribbon-outline" title={title} detail="Badge" />
      ))}
      {earned.duels.map(({ id, opponentNick }) => (
        <ListRow
          key={id}
          icon="trophy-outline"
          title="Duel won"
          detail={`Against ${isolate(opponentNick ?? UNNAMED.friend)}`}
        />
      ))}
    </Section>
  );
}
