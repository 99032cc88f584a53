import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BandScene } from '@/components/stones/BandScene';
import { Stone } from '@/components/stones/Stone';
import type { Rank } from '@/config/ranks';

interface ShareCardProps {
  ref: Ref<View>;
  rank: Rank;
  walked: string;
  onReady: () => void;
}

/** The picture that gets shared. It is laid out behind the celebration, and never seen there. */
export function ShareCard({ ref, rank, walked, onReady }: ShareCardProps) {
  const text = { centred: true, allowFontScaling: false };
  return (
    <View ref={ref} collapsable={false} aria-hidden onLayout={onReady} style={styles.card}>
      <BandScene band={rank.band} style={styles.scene}>
        <AppText {...text} variant="bigFigure">
          Level {rank.level}
        </AppText>
        <Stone level={rank.level} size={170} />
        <AppText {...text} variant="display">
          {rank.rankName}
        </AppText>
        <AppText {...text} variant="section">
          {walked}
        </AppText>
        <AppText {...text} variant="display" style={styles.wordmark}>
          Cairnstep
        </AppText>
      </BandScene>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', width: 360, height: 450 },
  scene: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 24, paddingBottom: 8 },
  wordmark: { marginTop: 'auto', fontSize: 32, letterSpacing: 1 },
});
