import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Band } from '@/config/ranks';
import { useClimb } from '@/hooks/home/useHome';
import { BAND_STYLES } from '@/styles/bands';
import { formatXp } from '@/utils/format';

interface XpProgressProps {
  band: Band;
  /** Shown under the start of the bar. */
  children: ReactNode;
}

export function XpProgress({ band, children }: XpProgressProps) {
  const { nextRankName, xpToGo, fraction } = useClimb();
  const prize = nextRankName ?? 'next star';
  return (
    <>
      <ProgressBar
        label={`Progress to ${prize}`}
        fraction={fraction}
        colors={BAND_STYLES[band].bar}
      />
      <View style={styles.labels}>
        {children}
        <AppText variant="label" style={styles.toGo}>
          {formatXp(xpToGo)} to {prize}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  toGo: { flexShrink: 1 },
});
