import { StyleSheet, View } from 'react-native';

import { Reveal } from '@/components/common/Reveal';
import { Cairn } from '@/components/stones/Cairn';
import { TOP_LEVEL } from '@/config/ranks';
import type { Staging } from '@/hooks/celebration/useShow';
import { indices } from '@/utils/numbers';

import { BurstAt } from './BurstAt';

/** Only the stones that are still falling have a view of their own. */
const IN_THE_AIR = 3;

interface RisingCairnProps {
  stones: number;
  height: number;
  staging: Staging;
}

export function RisingCairn({ stones, height, staging }: RisingCairnProps) {
  const settled = staging.isInstant ? stones : Math.max(1, stones - IN_THE_AIR);
  const falling = indices(stones - settled).map((place) => settled + 1 + place);
  return (
    <View>
      {staging.hasArrived && <BurstAt x="50%" y="55%" kind="top" size={height * 1.3} />}
      <View>
        <Cairn level={TOP_LEVEL} last={settled} height={height} />
      </View>
      {falling.map((stone) => (
        <Reveal
          key={stone}
          duration={stone === TOP_LEVEL ? 500 : 220}
          offset={-height / 4}
          style={StyleSheet.absoluteFill}
        >
          <Cairn level={TOP_LEVEL} first={stone} last={stone} height={height} />
        </Reveal>
      ))}
    </View>
  );
}
