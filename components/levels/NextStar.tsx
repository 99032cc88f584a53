import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { XP_PER_STAR } from '@/config/ranks';
import { useNextStar } from '@/hooks/levels/useRankRow';
import { formatXp } from '@/utils/format';

export function NextStar() {
  const toGo = useNextStar();
  return (
    <Section title="Past the top">
      <ListRow
        icon="star"
        title={`A star for every ${formatXp(XP_PER_STAR)}`}
        detail={toGo ?? 'They begin at level 30.'}
      />
    </Section>
  );
}
