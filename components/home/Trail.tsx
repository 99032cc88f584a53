import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { Footprints } from '@/components/scene/Footprints';
import { NextPrize } from '@/components/scene/NextPrize';
import { OnTrail } from '@/components/scene/OnTrail';
import { SceneBox } from '@/components/scene/SceneBox';
import { SceneCairn } from '@/components/scene/SceneCairn';
import { Scenery } from '@/components/scene/Scenery';
import { WalkerFigure } from '@/components/scene/WalkerFigure';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { TOP_LEVEL, type Rank } from '@/config/ranks';
import type { Size } from '@/hooks/common/useMeasure';
import { useTheme } from '@/hooks/common/useTheme';
import { useHour } from '@/hooks/home/useHome';
import { useTrailWalk } from '@/hooks/home/useTrailWalk';
import { describeSky } from '@/hooks/sky/skyWords';
import { LANDS } from '@/styles/scene/lands';
import { formatCount } from '@/utils/format';

import { Horizon } from './Horizon';
import { WalkerSheet } from './WalkerSheet';

interface TrailProps extends Size {
  rank: Rank;
  stars: number;
}

function describeScene({ level, band, landmark }: Rank, stars: number) {
  const land = `The ${band} trail, with your cairn of ${formatCount(level, 'stone')} and ${landmark}`;
  return level === TOP_LEVEL ? `${land}. ${describeSky(stars)}` : land;
}

/** The walker on their way from the cairn to the next stone. */
export const Trail = memo(function Trail({ rank, stars, width, height }: TrailProps) {
  const { navigate } = useNavigation();
  const { light } = useHour();
  const { scheme } = useTheme();
  const { along, paces } = useTrailWalk();
  const [isDressing, setIsDressing] = useState(false);
  const layout = sceneLayout(width, height);
  const { level, band } = rank;

  return (
    <>
      <SceneBox layout={layout}>
        <Horizon
          layout={layout}
          headroom={height - layout.height}
          stars={level === TOP_LEVEL ? stars : null}
        />
        <Touchable
          aria-label={describeScene(rank, stars)}
          accessibilityHint="Opens Levels"
          onPress={() => navigate('Levels')}
          style={StyleSheet.absoluteFill}
          testID="scene"
        >
          <Scenery {...layout} level={level} daylight={light} />
          <Footprints
            layout={layout}
            along={along}
            colour={scheme === 'dark' ? 'glow' : LANDS[band].footprints}
          />
          <SceneCairn level={level} layout={layout} />
          <NextPrize level={level} layout={layout} along={along} />
        </Touchable>
        <OnTrail layout={layout} along={along}>
          <Touchable
            aria-label="Your walker"
            accessibilityHint="Offers skin and jacket colours"
            onPress={() => setIsDressing(true)}
            style={styles.figure}
            testID="walker-figure"
          >
            <WalkerFigure band={band} scale={layout.figureScale} paces={paces} />
          </Touchable>
        </OnTrail>
      </SceneBox>
      {isDressing && <WalkerSheet band={band} onClose={() => setIsDressing(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  figure: { alignItems: 'center', justifyContent: 'flex-end' },
});
