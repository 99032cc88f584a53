import { AppText } from '@/components/common/AppText';
import { useCelebration } from '@/hooks/celebration/useCelebration';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';
import { BAND_STYLES, landColours } from '@/styles/bands';

import { CelebrationFrame } from './CelebrationFrame';
import { GrowingCairn } from './GrowingCairn';
import { RankStory } from './RankStory';
import { StoneArrival } from './StoneArrival';
import { XpClimb } from './XpClimb';

interface LevelCelebrationProps {
  level: number;
}

const STILL = { hasArrived: true, isInstant: true };

export function LevelCelebration({ level }: LevelCelebrationProps) {
  const { celebration, walked, staging, climbMs, skip, dismiss } = useCelebration(level);
  const { scheme } = useTheme();
  const fit = useSizeForHeight();
  const { rank } = celebration;
  return (
    <CelebrationFrame
      backdrop={{
        sky: BAND_STYLES[rank.band].sky[scheme],
        ground: landColours(rank.band, scheme).ground,
      }}
      subject={`level-${level}`}
      picture={
        <>
          <RankStory celebration={celebration} walked={walked} staging={STILL} />
          <GrowingCairn rank={rank} staging={STILL} height={180} />
        </>
      }
      onSkip={skip}
      onDismiss={dismiss}
    >
      <AppText
        variant="hero"
        role="heading"
        centred
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: fit(38, 58), zIndex: 1 }}
        testID="celebration-level"
      >
        Level {level}
      </AppText>
      <XpClimb celebration={celebration} duration={staging.isInstant ? 0 : climbMs} />
      <StoneArrival celebration={celebration} staging={staging} size={fit(104, 200)} />
      <RankStory celebration={celebration} walked={walked} staging={staging} />
      <GrowingCairn rank={rank} staging={staging} height={fit(64, 124)} />
    </CelebrationFrame>
  );
}
