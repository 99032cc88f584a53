import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { Companion } from '@/components/scene/Companion';
import { Footprints } from '@/components/scene/Footprints';
import { NextPrize } from '@/components/scene/NextPrize';
import { OnTrail } from '@/components/scene/OnTrail';
import { SceneBox } from '@/components/scene/SceneBox';
import { SceneCairn } from '@/components/scene/SceneCairn';
import { Scenery } from '@/components/scene/Scenery';
import { WalkerFigure } from '@/components/scene/WalkerFigure';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { TOP_LEVEL } from '@/config/ranks';
import { rankOf } from '@/game/climb/levels';
import { useTrailWalk } from '@/hooks/home/useTrailWalk';
import { describeScene } from '@/hooks/scene/sceneWords';
import { useSeason, type TrailPosition } from '@/hooks/scene/useScene';
import { HOURS, type SkyView } from '@/styles/skies';
import type { Size } from '@/types/size';

import { Horizon } from './Horizon';
import { WalkerSheet } from './WalkerSheet';

interface TrailProps extends Size {
  position: TrailPosition;
  sky: SkyView;
}

/** The walker on their way from the cairn to the next stone or star. */
export const Trail = memo(function Trail({ position, sky, width, height }: TrailProps) {
  const { navigate } = useNavigation();
  const season = useSeason();
  const { along, paces } = useTrailWalk();
  const [isDressing, setIsDressing] = useState(false);
  const layout = sceneLayout(width, height);
  const { level, stars, place, hasCompany } = position;
  const { band } = rankOf(level);

  return (
    <>
      <SceneBox layout={layout}>
        <Horizon
          sky={sky}
          layout={layout}
          headroom={height - layout.height}
          stars={level === TOP_LEVEL ? stars : null}
        />
        <Touchable
          aria-label={describeScene(position, season, sky)}
          accessibilityHint={t`Opens Levels`}
          onPress={() => navigate('Levels')}
          style={StyleSheet.absoluteFill}
          testID="scene"
        >
          <Scenery
            {...layout}
            place={place}
            season={season}
            daylight={HOURS[sky.scheme][sky.phase].light}
          />
          <Footprints {...layout} along={along} land={place.land} />
          <SceneCairn level={level} layout={layout} />
          <NextPrize level={level} layout={layout} along={along} />
        </Touchable>
        <OnTrail layout={layout} along={along}>
          <Companion
            land={place.land}
            isOut={hasCompany}
            scale={layout.figureScale}
            paces={paces}
          />
          <Touchable
            aria-label={t`Your walker`}
            accessibilityHint={t`Offers skin and jacket colours`}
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
