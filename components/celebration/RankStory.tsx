import { plural } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Reveal } from '@/components/common/Reveal';
import { BandPill } from '@/components/stones/BandPill';
import { Stone } from '@/components/stones/Stone';
import type { Show } from '@/hooks/celebration/useLevelCelebration';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { formatDistance, formatNumber } from '@/utils/format';

import { Headline } from './Headline';

const MOST_PASSED_SHOWN = 6;

function describeWalked(steps: number, distance: string) {
  const count = formatNumber(steps);
  return plural(steps, {
    one: `${count} step and ${distance} behind you.`,
    other: `${count} steps and ${distance} behind you.`,
  });
}

function describePassed(ranks: number) {
  const count = formatNumber(ranks);
  return plural(ranks, { one: `Passed ${count} rank`, other: `Passed ${count} ranks` });
}

export function RankStory({ celebration, units, next, staging }: Show) {
  const { rank, previous, passed, steps, distanceCm } = celebration;
  const fit = useSizeForHeight();
  const reveal = { isShown: staging.hasArrived, duration: staging.isInstant ? 0 : 1100 };
  const body = { fontSize: fit(13, 16) };

  return (
    <View style={[styles.story, { gap: fit(2, 6) }]}>
      <Reveal {...reveal} wait={0.35}>
        <Headline size={fit(38, 56)}>{rank.rankName}</Headline>
      </Reveal>
      <Reveal {...reveal} wait={0.6} style={styles.lines}>
        <AppText centred style={body}>
          {rank.line}
        </AppText>
        {steps > 0 && (
          <AppText centred style={body}>
            {describeWalked(steps, formatDistance(distanceCm, units))}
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
          <AppText variant="label">{describePassed(passed.length)}</AppText>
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
