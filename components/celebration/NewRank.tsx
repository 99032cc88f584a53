import type { ReactNode } from 'react';

import type { Show } from '@/hooks/celebration/useLevelCelebration';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

import { NewGround } from './NewGround';
import { RankStory } from './RankStory';
import { StoneArrival } from './StoneArrival';
import { XpClimb } from './XpClimb';

interface NewRankProps extends Show {
  /** The heading. */
  children: ReactNode;
}

export function NewRank({ children, ...show }: NewRankProps) {
  const { celebration, staging, buildUpMs } = show;
  const fit = useSizeForHeight();
  return (
    <>
      {children}
      <XpClimb celebration={celebration} duration={buildUpMs} />
      <StoneArrival celebration={celebration} staging={staging} mostSize={fit(96, 170)} />
      <RankStory {...show} />
      <NewGround
        {...show}
        from={celebration.previous.xpRequired}
        to={celebration.rank.xpRequired}
      />
    </>
  );
}
