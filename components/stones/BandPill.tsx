import { t } from '@lingui/core/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Rank } from '@/config/ranks';
import { landName } from '@/hooks/scene/sceneWords';
import { BAND_STYLES } from '@/styles/bands';
import { RADIUS, SHADOW } from '@/styles/theme';

interface BandPillProps {
  rank: Rank;
  names: 'band' | 'rankName';
}

export function BandPill({ rank, names }: BandPillProps) {
  const { level } = rank;
  return (
    <LinearGradient
      colors={BAND_STYLES[rank.band].pill}
      start={[0, 0]}
      end={[1, 0]}
      style={styles.pill}
    >
      <AppText variant="label" tone="onFill" centred>
        <Text style={styles.name}>{names === 'band' ? landName(rank.band) : rank.rankName}</Text>{' '}
        {t({ message: `Lv ${level}`, comment: 'Short for Level, on a small pill.' })}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADIUS.button,
    boxShadow: SHADOW,
  },
  name: { fontWeight: '800' },
});
