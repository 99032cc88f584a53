import { Fragment } from 'react';
import { View } from 'react-native';

import { Deferred } from '@/components/common/Deferred';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { CairnHeader } from '@/components/levels/CairnHeader';
import { RankRow } from '@/components/levels/RankRow';
import { BoostButton } from '@/components/rewards/BoostButton';
import { Atlas } from '@/components/sky/Atlas';
import { LEVELS_PER_BAND, RANKS } from '@/config/ranks';
import { useOpeningPlace } from '@/hooks/levels/useOpeningPlace';
import { useAdsOnline } from '@/hooks/rewards/useRewards';

export function LevelsScreen() {
  const { scrollRef, opensOn, scrollHere, atlasRoom } = useOpeningPlace();
  const isOnline = useAdsOnline();

  return (
    <Screen
      title="Levels"
      top={<CairnHeader />}
      footer={isOnline && <BoostButton />}
      scrollRef={scrollRef}
    >
      <View>
        {RANKS.map((rank) => (
          <Fragment key={rank.level}>
            {rank.level % LEVELS_PER_BAND === 1 && (
              <Section
                title={rank.band}
                note={`Levels ${rank.level}–${rank.level + LEVELS_PER_BAND - 1}`}
              />
            )}
            <RankRow rank={rank} onLayout={opensOn === rank.level ? scrollHere : undefined} />
          </Fragment>
        ))}
        <View
          style={{ minHeight: atlasRoom }}
          onLayout={opensOn === 'atlas' ? scrollHere : undefined}
        >
          <Deferred>
            <Atlas />
          </Deferred>
        </View>
      </View>
      {!isOnline && <BoostButton />}
    </Screen>
  );
}
