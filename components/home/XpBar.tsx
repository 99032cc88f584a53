import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fill } from '@/components/common/ProgressBar';
import { LANDMARK_NUMBERS } from '@/config/lands';
import { TOP_LEVEL, type Rank } from '@/config/ranks';
import { nextPrizeAt } from '@/game/climb/comingBack';
import { climbAt } from '@/game/climb/levels';
import { useAppState } from '@/hooks/common/useEngine';
import { useTheme } from '@/hooks/common/useTheme';
import { useGlidingFigure, type LiveFigure } from '@/hooks/home/useLiveFigure';
import { describeProgressTo } from '@/hooks/scene/stopWords';
import { useWaymarksReached } from '@/hooks/scene/useScene';
import { BAND_STYLES, STAR_BAR, WAYMARK_PASSED } from '@/styles/bands';
import { RADIUS } from '@/styles/theme';
import { roundTo } from '@/utils/numbers';

const percentToPrize: LiveFigure = ({ totalXp }) => roundTo(climbAt(totalXp).fraction * 100, 1);

interface TrackProps {
  children: ReactNode;
}

/** Holds what screen readers are told, so that a new percent redraws nothing that is seen. */
function Track({ children }: TrackProps) {
  const { percent, prize } = useAppState(({ game: { lifetime } }) => ({
    percent: Math.floor(climbAt(lifetime.totalXp).fraction * 100),
    prize: nextPrizeAt(lifetime.totalXp),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={describeProgressTo(prize)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: useTheme().track }]}
    >
      {children}
    </View>
  );
}

/** A stage's first waymark is where the bar starts, and the other four stand along it. */
function Waymarks() {
  const reached = useWaymarksReached();
  const { raised, outline } = useTheme();
  const ahead = { backgroundColor: raised, borderColor: outline };
  return LANDMARK_NUMBERS.slice(1).map((number) => (
    <View
      key={number}
      testID="waymark"
      style={[
        styles.waymark,
        { start: `${(100 * number) / LANDMARK_NUMBERS.length}%` },
        number < reached ? WAYMARK_PASSED : ahead,
      ]}
    />
  ));
}

interface XpBarProps {
  rank: Rank;
}

export function XpBar({ rank }: XpBarProps) {
  const isAtTop = rank.level === TOP_LEVEL;
  return (
    <Track>
      <Fill
        filled={useGlidingFigure(percentToPrize)}
        colors={isAtTop ? STAR_BAR : BAND_STYLES[rank.band].bar}
      />
      {isAtTop && <Waymarks />}
    </Track>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center', borderRadius: RADIUS.round },
  waymark: {
    position: 'absolute',
    width: 14,
    height: 14,
    marginStart: -7,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
