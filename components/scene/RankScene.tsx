import { useSharedValue } from 'react-native-reanimated';

import { rankOf } from '@/game/climb/levels';

import { OnTrail } from './OnTrail';
import { SceneBox } from './SceneBox';
import { SceneCairn } from './SceneCairn';
import { Scenery } from './Scenery';
import { WalkerFigure } from './WalkerFigure';
import { PAST_THE_LANDMARK, sceneLayout } from './sceneLayout';

interface RankSceneProps {
  level: number;
  width: number;
  height: number;
}

/** A still picture of a rank: its land and landmarks, the cairn and the walker. */
export function RankScene({ level, width, height }: RankSceneProps) {
  const layout = sceneLayout(width, height);
  const along = useSharedValue(PAST_THE_LANDMARK);
  return (
    <SceneBox layout={layout}>
      <Scenery {...layout} level={level} />
      <SceneCairn level={level} layout={layout} />
      <OnTrail layout={layout} along={along}>
        <WalkerFigure band={rankOf(level).band} scale={layout.figureScale} />
      </OnTrail>
    </SceneBox>
  );
}
