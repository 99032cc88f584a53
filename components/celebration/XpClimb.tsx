import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Celebration } from '@/game/climb/celebration';
import { useCountUp } from '@/hooks/common/useCountUp';
import { BAND_STYLES } from '@/styles/bands';
import { formatXp } from '@/utils/format';

interface XpClimbProps {
  celebration: Celebration;
  duration: number;
}

export function XpClimb({ celebration: { rank, previous, totalXp }, duration }: XpClimbProps) {
  const { level } = rank;
  const xp = useCountUp(totalXp, { from: previous.xpRequired, duration });
  return (
    <View style={styles.climb}>
      <ProgressBar
        label={t`XP for level ${level}`}
        fraction={1}
        fillMs={duration}
        colors={BAND_STYLES[rank.band].bar}
      />
      <AppText variant="strong" centred style={styles.xp} testID="celebration-xp">
        {formatXp(xp)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  climb: { alignSelf: 'center', width: 200, gap: 4, zIndex: 1 },
  xp: { fontVariant: ['tabular-nums'] },
});
