import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Reveal } from '@/components/common/Reveal';
import { BandPill } from '@/components/stones/BandPill';
import { Stone } from '@/components/stones/Stone';
import { XP_PER_STAR } from '@/config/ranks';
import type { Celebration } from '@/game/climb/celebration';
import type { Staging } from '@/hooks/celebration/useStaging';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { formatCount, formatXp } from '@/utils/format';

const MOST_PASSED_SHOWN = 6;

interface RankStoryProps {
  celebration: Celebration;
  walked: string;
  staging: Staging;
}

export function RankStory({ celebration, walked, staging }: RankStoryProps) {
  const { rank, previous, passed, scale, steps } = celebration;
  const fit = useSizeForHeight();
  const reveal = { isShown: staging.hasArrived, duration: staging.isInstant ? 0 : 1100 };
  const body = { fontSize: fit(14, 16) };

  return (
    <View style={[styles.story, { gap: fit(4, 10) }]}>
      <Reveal {...reveal} wait={0.35}>
        <AppText
          variant="display"
          centred
          maxFontSizeMultiplier={1.3}
          style={{ fontSize: fit(42, 58) }}
        >
          {rank.rankName}
        </AppText>
      </Reveal>
      <Reveal {...reveal} wait={0.6} style={styles.lines}>
        <AppText centred style={body}>
          {rank.line}
        </AppText>
        {steps > 0 && (
          <AppText variant="strong" centred style={body}>
            {walked} behind you.
          </AppText>
        )}
        {scale === 'top' && (
          <AppText centred style={body}>
            From here, every {formatXp(XP_PER_STAR)} adds a star.
          </AppText>
        )}
      </Reveal>
      {previous.band !== rank.band && (
        <Reveal {...reveal} wait={0.8} style={styles.row}>
          <BandPill rank={previous} names="band" />
          <Icon name="arrow-forward" size={16} />
          <BandPill rank={rank} names="band" />
        </Reveal>
      )}
      {passed.length > 0 && (
        <Reveal {...reveal} wait={0.8} style={styles.row}>
          <AppText variant="label">Passed {formatCount(passed.length, 'rank')}</AppText>
          {passed.slice(-MOST_PASSED_SHOWN).map((level) => (
            <Stone key={level} level={level} size={fit(22, 28)} />
          ))}
        </Reveal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { paddingHorizontal: 12, zIndex: 1 },
  lines: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
