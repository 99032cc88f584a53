import { t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { useGroundAt } from '@/hooks/celebration/useGroundAt';
import { useLevelCelebration } from '@/hooks/celebration/useLevelCelebration';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';
import { BAND_STYLES } from '@/styles/bands';

import { CelebrationFrame } from './CelebrationFrame';
import { Finale } from './Finale';
import { NewRank } from './NewRank';
import { NightFrame } from './NightFrame';
import { RankPicture } from './RankPicture';

interface LevelCelebrationProps {
  level: number;
}

export function LevelCelebration({ level }: LevelCelebrationProps) {
  const { show, skip } = useLevelCelebration(level);
  const { scheme } = useTheme();
  const fit = useSizeForHeight();
  const { rank } = show.celebration;
  const ground = useGroundAt(rank.xpRequired)[scheme];
  const frame = {
    subject: `level-${level}`,
    picture: <RankPicture {...show} />,
    onSkip: skip,
  };
  const heading = (
    <AppText
      variant="hero"
      role="heading"
      centred
      maxFontSizeMultiplier={1.3}
      style={{ fontSize: fit(32, 50) }}
      testID="celebration-level"
    >
      {t`Level ${level}`}
    </AppText>
  );

  if (show.climb) {
    return (
      <NightFrame {...frame}>
        <Finale {...show} climb={show.climb}>
          {heading}
        </Finale>
      </NightFrame>
    );
  }
  const backdrop = {
    sky: BAND_STYLES[rank.band].sky[scheme],
    ground,
  };
  return (
    <CelebrationFrame {...frame} backdrop={backdrop}>
      <NewRank {...show}>{heading}</NewRank>
    </CelebrationFrame>
  );
}
