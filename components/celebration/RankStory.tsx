import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Reveal } from '@/components/common/Reveal';
import { BandPill } from '@/components/stones/BandPill';
import { Stone } from '@/components/stones/Stone';
import type { Show } from '@/hooks/celebration/useCelebration';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { formatCount } from '@/utils/format';

const MOST_PASSED_SHOWN = 6;

export function RankStory({ celebration, walked, next, staging }: Show) {
  const { rank, previous, passed, steps } = celebration;
  const fit = useSizeForHeight();
  const reveal = { isShown: staging.hasArrived, duration: staging.isInstant ? 0 : 1100 };
  const body = { fontSize: fit(13, 16) };

  return (
    <View style={[styles.story, { gap: fit(2, 6) }]}>
      <Reveal {...reveal} wait={0.35}>
        <AppText
          variant="display"
          centred
          maxFontSizeMultiplier={1.3}
          style={{ fontSize: fit(38, 56) }}
        >
          {rank.rankName}
        </AppText>
      </Reveal>
      <Reveal {...reveal} wait={0.6} style={styles.lines}>
        <AppText centred style={body}>
          {rank.line}
        </AppText>
        {steps > 0 && (
          <AppText centred style={body}>
            {walked} behind you.
          </AppText>
        )}
        <AppText variant="strong" centred style={body} testID="celebration-next">
          {next}
        </AppText>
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
