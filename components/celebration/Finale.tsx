import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Reveal } from '@/components/common/Reveal';
import { NightCairn } from '@/components/scene/NightCairn';
import { TOP_LEVEL } from '@/config/ranks';
import type { WholeClimb } from '@/game/climb/celebration';
import { rankOf } from '@/game/climb/levels';
import type { Show } from '@/hooks/celebration/useLevelCelebration';
import { useCountUp } from '@/hooks/common/useCountUp';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { PAINTS } from '@/styles/scene/drawing';
import { HOURS } from '@/styles/skies';

import { ClimbFigures } from './ClimbFigures';
import { Headline } from './Headline';
import { OpeningSky } from './OpeningSky';
import { RisingCairn } from './RisingCairn';

interface FinaleProps extends Show {
  climb: WholeClimb;
  /** The heading. */
  children: ReactNode;
}

/** The cairn is built again at dusk, a rank at a time. Then night falls and the sky opens. */
export function Finale({ climb, units, next, stars, staging, buildUpMs, children }: FinaleProps) {
  const fit = useSizeForHeight();
  const { width } = useSafeAreaFrame();
  const stones = useCountUp(TOP_LEVEL, { from: 1, duration: buildUpMs });
  const cairnHeight = fit(140, 262);
  return (
    <>
      <Reveal
        isShown={!staging.hasArrived}
        duration={staging.hasArrived ? buildUpMs / 3 : 0}
        offset={0}
        style={StyleSheet.absoluteFill}
      >
        <LinearGradient
          colors={HOURS.dark.dusk.sky}
          locations={[0, 0.35, 0.7]}
          style={StyleSheet.absoluteFill}
        />
      </Reveal>
      {children}
      <Headline size={fit(40, 58)} style={{ color: PAINTS.glow }} testID="finale-rank">
        {rankOf(stones).rankName}
      </Headline>
      <OpeningSky stars={stars} next={next} staging={staging} />
      <NightCairn width={width} height={cairnHeight}>
        <RisingCairn stones={stones} height={cairnHeight} staging={staging} />
      </NightCairn>
      <ClimbFigures climb={climb} units={units} part={stones / TOP_LEVEL} />
    </>
  );
}
