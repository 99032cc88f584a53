import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Deferred } from '@/components/common/Deferred';
import { HistoryScreen } from '@/components/common/HistoryScreen';
import { BandSection } from '@/components/levels/BandSection';
import { CairnHeader } from '@/components/levels/CairnHeader';
import { Stage } from '@/components/levels/Stage';
import { BoostButton } from '@/components/rewards/BoostButton';
import { Atlas } from '@/components/sky/Atlas';
import { BANDS, TOP_LEVEL } from '@/config/ranks';
import { useAppState } from '@/hooks/common/useEngine';
import { useOpeningPlace } from '@/hooks/levels/useOpeningPlace';
import { useAdsOnline } from '@/hooks/rewards/useRewards';

export function LevelsScreen() {
  const { scrollRef, noteLayout, roomPastTheTop } = useOpeningPlace();
  const isAtTop = useAppState(({ game }) => game.level === TOP_LEVEL);
  const isOnline = useAdsOnline();

  return (
    <HistoryScreen
      title={t`Levels`}
      top={<CairnHeader />}
      footer={isOnline && <BoostButton />}
      scrollRef={scrollRef}
    >
      <View>
        {BANDS.map((band) => (
          <BandSection key={band} band={band} onRowLayout={noteLayout} />
        ))}
        <View
          style={{ minHeight: roomPastTheTop }}
          onLayout={(event) => noteLayout('pastTheTop', event)}
        >
          <Deferred>
            {isAtTop && <Stage />}
            <Atlas />
          </Deferred>
        </View>
      </View>
      {!isOnline && <BoostButton />}
    </HistoryScreen>
  );
}
