import { StyleSheet } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Reveal } from '@/components/common/Reveal';
import { Layer } from '@/components/scene/Layer';
import { OnTrail } from '@/components/scene/OnTrail';
import { SceneBox } from '@/components/scene/SceneBox';
import { SceneCairn } from '@/components/scene/SceneCairn';
import { Scenery } from '@/components/scene/Scenery';
import { WalkerFigure } from '@/components/scene/WalkerFigure';
import { newestLandmark } from '@/components/scene/pieces';
import { PAST_THE_LANDMARK, type SceneLayout } from '@/components/scene/sceneLayout';
import { levelAt, rankOf } from '@/game/climb/levels';
import { placeAt } from '@/game/trail/places';
import type { Staging } from '@/hooks/celebration/useShow';
import { useGlide } from '@/hooks/common/useGlide';
import { useTheme } from '@/hooks/common/useTheme';
import { useSeason } from '@/hooks/scene/useScene';
import { sparkles } from '@/styles/scene/drawing';

const PAN = Easing.inOut(Easing.quad);
const SPARKLES = sparkles('-62,-62,6 -50,-80,3.5 58,-84,5 70,-66,3');

/** Where the figure sets out from, its paces, and how many build-ups long its walk is. */
const WALKS = {
  inOneLand: { from: 0.1, paces: 6, length: 2 },
  intoNewLand: { from: -2, paces: 13, length: 1.8 },
};

export interface JourneyProps {
  /** The XP in all at each end. */
  from: number;
  to: number;
  staging: Staging;
  buildUpMs: number;
  layout: SceneLayout;
}

/** The figure walks on, out of the old land if this one is new, and the landmark rises by the trail. */
export function Journey({ from, to, staging, buildUpMs, layout }: JourneyProps) {
  const { width, scale } = layout;
  const [oldPlace, place] = [placeAt(from), placeAt(to)];
  const [oldLevel, level] = [levelAt(from), levelAt(to)];
  const season = useSeason();
  const { scheme } = useTheme();
  const isNewLand = place.land !== oldPlace.land;
  const isNewStone = level > oldLevel;
  const walk = isNewLand ? WALKS.intoNewLand : WALKS.inOneLand;
  const stride = { duration: buildUpMs * walk.length, easing: Easing.linear };
  const along = useGlide(PAST_THE_LANDMARK, { ...stride, from: walk.from });
  const paces = useGlide(walk.paces, { ...stride, from: 0 });
  const landsToGo = useGlide(0, { from: Number(isNewLand), duration: buildUpMs, easing: PAN });
  const arrivalMs = staging.isInstant ? 0 : 1500;
  const arrival = useGlide(Number(staging.hasArrived), { duration: arrivalMs });

  const pan = useAnimatedStyle(() => ({ transform: [{ translateX: landsToGo.get() * width }] }));
  const rise = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0.5, 0.6], [0, 1], 'clamp'),
    transform: [{ scale: interpolate(arrival.get(), [0.5, 0.8, 1], [0.2, 1.15, 1], 'clamp') }],
  }));
  const { piece, foot } = newestLandmark({ place, season, scheme }, layout);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pan]}>
      {isNewLand && !staging.isInstant && (
        <SceneBox
          layout={layout}
          style={[styles.oldLand, { left: 1 - width }]}
          testID="celebration-old-land"
        >
          <Scenery {...layout} place={oldPlace} season={season} />
        </SceneBox>
      )}
      <Scenery {...layout} place={place} season={season} lacksNewest />
      <Animated.View
        style={[StyleSheet.absoluteFill, { transformOrigin: [foot.x, foot.y, 0] }, rise]}
      >
        <Layer pieces={[piece, { ...piece, drawing: [['gold', SPARKLES]] }]} />
      </Animated.View>
      <SceneCairn level={level} last={level - Number(isNewStone)} layout={layout} />
      {isNewStone && (
        <Reveal
          isShown={staging.hasArrived}
          duration={arrivalMs}
          wait={0.85}
          offset={-40 * scale}
          style={StyleSheet.absoluteFill}
        >
          <SceneCairn level={level} first={level} layout={layout} />
        </Reveal>
      )}
      <OnTrail layout={layout} along={along}>
        <WalkerFigure
          band={rankOf(staging.hasArrived ? level : oldLevel).band}
          scale={layout.figureScale}
          paces={paces}
        />
      </OnTrail>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  oldLand: { position: 'absolute' },
});
