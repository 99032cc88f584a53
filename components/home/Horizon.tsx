import { StyleSheet, View } from 'react-native';

import { Layer } from '@/components/scene/Layer';
import type { SceneLayout } from '@/components/scene/sceneLayout';
import { horizonShapes } from '@/components/scene/skyShapes';
import { ConstellationFigure } from '@/components/sky/ConstellationFigure';
import { skyAt } from '@/game/sky/nightSky';
import type { SkyView } from '@/styles/skies';

/** Where the constellation hangs, in the land's own units. Every land leaves this corner open. */
const STAR_ROOM = { left: 290, right: 398, bottom: 62 };

interface HorizonProps {
  sky: SkyView;
  layout: SceneLayout;
  /** The sky that is free above the scene. */
  headroom: number;
  /** Null below the top level. */
  stars: number | null;
}

/** The sky behind the hills, and the constellation in progress. */
export function Horizon({ sky, layout, headroom, stars }: HorizonProps) {
  const { across, scale } = layout;
  const shapes = horizonShapes(sky, layout);
  return (
    <>
      {shapes.length > 0 && <Layer shapes={shapes} />}
      {stars !== null && (
        <View
          style={[styles.constellation, { left: STAR_ROOM.left * across, top: -headroom }]}
          testID="home-constellation"
        >
          <ConstellationFigure
            {...skyAt(stars)}
            on={sky.scheme}
            width={(STAR_ROOM.right - STAR_ROOM.left) * across}
            height={STAR_ROOM.bottom * scale + headroom}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  constellation: { position: 'absolute' },
});
