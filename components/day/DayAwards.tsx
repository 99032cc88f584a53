import { msg, t } from '@lingui/core/macro';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { starOf } from '@/game/sky/nightSky';
import { earnedOn } from '@/game/stats/earnedOn';
import { useAppState } from '@/hooks/common/useEngine';
import { describeOpponent } from '@/hooks/duels/useDuel';
import type { DateKey } from '@/types/time';
import { formatList, formatNumber } from '@/utils/format';
import { translated } from '@/utils/translated';

const CHALLENGE_OF_TIER = translated({
  bronze: msg`Bronze challenge`,
  silver: msg`Silver challenge`,
  gold: msg`Gold challenge`,
  platinum: msg`Platinum challenge`,
});

const describeLevels = (firstLevel: number, level: number) =>
  firstLevel === level ? t`Level ${level}` : t`Levels ${firstLevel} to ${level}`;

function describeStar(place: number) {
  const number = formatNumber(place);
  const found = starOf(place);
  const [star, constellation] = [found?.name, found?.constellation.name];
  return {
    title: t`Star ${number}`,
    detail:
      star && constellation
        ? t({
            message: `${star}, in ${constellation}`,
            comment: 'The constellation’s name cannot be declined, so brackets may serve.',
          })
        : constellation,
  };
}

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
    <Section
      title={t({ message: 'Earned', comment: 'Heads the list of what was earned on one day.' })}
    >
      {lowest && highest && (
        <ListRow
          icon="diamond-outline"
          title={describeLevels(lowest.level, highest.level)}
          detail={formatList(earned.ranks.map((rank) => rank.rankName))}
        />
      )}
      {earned.stars.map((number) => (
        <ListRow key={number} icon="star-outline" {...describeStar(number)} />
      ))}
      {earned.constellations.map(({ name }) => (
        <ListRow
          key={name}
          icon="sparkles-outline"
          title={name}
          detail={t`Constellation finished`}
        />
      ))}
      {earned.challenges.map(({ id, title, tier }) => (
        <ListRow key={id} icon="flag-outline" title={title} detail={CHALLENGE_OF_TIER[tier]} />
      ))}
      {earned.badges.map(({ id, title }) => (
        <ListRow key={id} icon="ribbon-outline" title={title} detail={t`Badge`} />
      ))}
      {earned.duels.map((duel) => (
        <ListRow
          key={duel.id}
          icon="trophy-outline"
          title={t`Duel won`}
          detail={describeOpponent(duel)}
        />
      ))}
    </Section>
  );
}
