import type { Season } from '@/config/lands';
import { placeAt } from '@/game/trail/places';

import { RankScene } from './RankScene';
import { levelLike } from './pieces';

interface TrailSceneProps {
  xp: number;
  season: Season;
  width: number;
  height: number;
  hasCompany?: boolean;
}

/** A still picture of the trail at any XP, with no sky of its own. */
export function TrailScene({ xp, width, height }: TrailSceneProps) {
  return <RankScene level={levelLike(placeAt(xp))} width={width} height={height} />;
}
