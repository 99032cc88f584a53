import { memo } from 'react';

import { useTheme } from '@/hooks/common/useTheme';
import { useLook } from '@/hooks/home/useHome';

import { Layer } from './Layer';
import { SceneBox } from './SceneBox';
import { sceneLayout } from './sceneLayout';
import { stillScene, type StillScene } from './stillScene';

interface TrailSceneProps extends Pick<StillScene, 'xp' | 'season' | 'hasCompany'> {
  width: number;
  height: number;
}

/** A still picture of the trail at any XP, with no sky of its own. */
export const TrailScene = memo(function TrailScene({ width, height, ...scene }: TrailSceneProps) {
  const { scheme } = useTheme();
  const look = useLook();
  const layout = sceneLayout(width, height);
  return (
    <SceneBox layout={layout}>
      <Layer shapes={stillScene({ ...scene, scheme, look }, layout)} />
    </SceneBox>
  );
});
