import { Fragment, useRef, useState } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { CairnHeader } from '@/components/levels/CairnHeader';
import { NextStar } from '@/components/levels/NextStar';
import { RankRow } from '@/components/levels/RankRow';
import { BoostButton } from '@/components/rewards/BoostButton';
import { LEVELS_PER_BAND, RANKS } from '@/config/ranks';
import { useEngine } from '@/hooks/common/useEngine';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

export function LevelsScreen() {
  const scrollRef = useRef<ScrollView>(null);
  const rowsAbove = useSizeForHeight()(0, 2);
  const { store } = useEngine();
  const [topLevel] = useState(() => store.getState().game.level - rowsAbove);
  const scrollToRow = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y,
      animated: false,
    });

  return (
    <Screen title="Levels" top={<CairnHeader />} footer={<BoostButton />} scrollRef={scrollRef}>
      <View>
        {RANKS.map((rank) => (
          <Fragment key={rank.level}>
            {rank.level % LEVELS_PER_BAND === 1 && (
              <Section
                title={rank.band}
                note={`Levels ${rank.level}–${rank.level + LEVELS_PER_BAND - 1}`}
              />
            )}
            <RankRow
              rank={rank}
              onLayout={rank.level === topLevel && topLevel > 1 ? scrollToRow : undefined}
            />
          </Fragment>
        ))}
        <NextStar />
      </View>
    </Screen>
  );
}
