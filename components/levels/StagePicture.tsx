import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layer } from '@/components/scene/Layer';
import { distantLandmark, lightOn, paintFor } from '@/components/scene/pieces';
import { viewBoxOf } from '@/components/scene/sceneLayout';
import { mergeApart, shapesOf } from '@/components/scene/shapes';
import { landOfStage, waymarksOfStage } from '@/game/trail/places';
import { useTheme } from '@/hooks/common/useTheme';
import { useSeason } from '@/hooks/scene/useScene';
import { WAYMARK_AHEAD } from '@/styles/bands';
import type { Drawing } from '@/styles/scene/drawing';
import { artOf } from '@/styles/scene/lands';
import type { Art } from '@/styles/scene/seasons';
import { HOURS } from '@/styles/skies';

const BOX = { left: 0, top: 0, width: 360, height: 68 };
const LAND: Art = [
  ['far', 'M0 34Q50 20 110 34T240 32T360 32V68H0Z'],
  ['hills', 'M0 46Q90 40 180 46T360 45V68H0Z'],
];

interface StagePictureProps {
  stars: number;
  /** How many of the waymarks have been reached. The others are only silhouettes. */
  reached: number;
}

export const StagePicture = memo(function StagePicture({ stars, reached }: StagePictureProps) {
  const { scheme } = useTheme();
  const season = useSeason();
  const land = artOf(landOfStage(stars));
  const landmarks = waymarksOfStage(stars).map(({ place }, index) => {
    const seen = distantLandmark(land.landmarks[place.newest], land, season, [
      40 + 70 * index,
      59,
      0.5,
    ]);
    const ahead: Drawing = seen.map(([, ...line]) => [WAYMARK_AHEAD[scheme], ...line]);
    return shapesOf({ drawing: index < reached ? seen : ahead });
  });
  const ground = {
    drawing: paintFor(LAND, land, season),
    light: lightOn(land, { season, scheme }),
  };
  return (
    <View style={[styles.picture, { backgroundColor: HOURS[scheme].day.sky[1] }]}>
      <Layer
        viewBox={viewBoxOf(BOX)}
        preserveAspectRatio="none"
        shapes={[...shapesOf(ground), ...mergeApart(landmarks)]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { aspectRatio: BOX.width / BOX.height },
});
