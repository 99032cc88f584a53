import { StyleSheet, View } from 'react-native';

import { Layer } from '@/components/scene/Layer';
import { StarField } from '@/components/scene/StarField';
import { weatherPieces } from '@/components/scene/pieces';
import type { SceneLayout } from '@/components/scene/sceneLayout';
import { ConstellationFigure } from '@/components/sky/ConstellationFigure';
import { skyAt } from '@/game/sky/nightSky';
import { useTheme } from '@/hooks/common/useTheme';
import { useHour } from '@/hooks/home/useHome';
import { LOW_SUN, sunAt } from '@/styles/scene/weather';

/** Where the constellation hangs, in the land's own units. */
const STAR_ROOM = { left: 150, right: 392, bottom: 92 };

interface HorizonProps {
  layout: SceneLayout;
  /** The sky that is free above the scene. */
  headroom: number;
  /** Null below the top level. */
  stars: number | null;
}

/** The sky behind the hills: a rising or setting sun, and the constellation in progress. */
export function Horizon({ layout: { across, scale }, headroom, stars }: HorizonProps) {
  const { phase } = useHour();
  const { scheme } = useTheme();
  const sunPlace = LOW_SUN[phase];
  const sunHeight = stars === null ? 50 : 112;
  return (
    <>
      {phase === 'night' && <StarField />}
      {sunPlace !== undefined && (
        <Layer
          pieces={weatherPieces(sunAt(sunPlace * across, sunHeight * scale, 26 * scale), scheme)}
        />
      )}
      {stars !== null && (
        <View
          style={[styles.constellation, { left: STAR_ROOM.left * across, top: -headroom }]}
          testID="home-constellation"
        >
          <ConstellationFigure
            {...skyAt(stars)}
            on={scheme}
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
