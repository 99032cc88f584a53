import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CelebrationFrame } from '@/components/celebration/CelebrationFrame';
import { NightFrame } from '@/components/celebration/NightFrame';
import { PICTURE_WIDTH } from '@/components/celebration/ShareCard';
import { isYear } from '@/game/recap/periods';
import { placeAt } from '@/game/trail/places';
import { AT_REST } from '@/hooks/celebration/useShow';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';
import { useRecap } from '@/hooks/recap/useRecap';
import { SEASON_LOOKS } from '@/styles/recaps';
import { groundOf } from '@/styles/scene/lands';
import type { Period } from '@/types/recap';

import { RecapStory } from './RecapStory';

/** Nine by sixteen, the shape of a phone's screen. */
const PICTURE_HEIGHT = 640;
const fitPicture = (small: number, full: number) => Math.round((small + full) / 2);

interface RecapCelebrationProps {
  period: Period;
}

export function RecapCelebration({ period }: RecapCelebrationProps) {
  const { show, skip } = useRecap(period);
  const { scheme } = useTheme();
  const { width } = useSafeAreaFrame();
  const { land } = placeAt(show.recap.totalXp);
  const story = <RecapStory show={show} voice="your" width={width} fit={useSizeForHeight()} />;
  const frame = {
    subject: period,
    picture: (
      <RecapStory
        show={{ ...show, ...AT_REST }}
        voice="my"
        width={PICTURE_WIDTH}
        fit={fitPicture}
      />
    ),
    pictureHeight: PICTURE_HEIGHT,
    onSkip: skip,
  };

  if (isYear(period)) {
    return (
      <NightFrame {...frame} ground={groundOf(land, show.season, 'dark')}>
        {story}
      </NightFrame>
    );
  }
  const backdrop = {
    sky: SEASON_LOOKS[show.season].sky[scheme],
    ground: groundOf(land, show.season, scheme),
  };
  return (
    <CelebrationFrame {...frame} backdrop={backdrop}>
      {story}
    </CelebrationFrame>
  );
}
