import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TrailScene } from '@/components/scene/TrailScene';
import { Stone } from '@/components/stones/Stone';
import type { Show } from '@/hooks/celebration/useLevelCelebration';
import { useSeason } from '@/hooks/scene/useScene';
import { formatDistance, formatNumber } from '@/utils/format';

import { Headline } from './Headline';
import { PICTURE_HEADLINE, PICTURE_WIDTH } from './ShareCard';

export function RankPicture({ celebration, climb, units }: Show) {
  const { level, rankName, xpRequired } = celebration.rank;
  const { steps, distanceCm } = climb ?? celebration;
  const [count, distance] = [formatNumber(steps), formatDistance(distanceCm, units)];
  return (
    <>
      <View style={styles.words}>
        <View style={styles.level}>
          <Stone level={level} size={60} />
          <AppText allowFontScaling={false} variant="bigFigure">
            {t`Level ${level}`}
          </AppText>
        </View>
        <Headline {...PICTURE_HEADLINE} size={56}>
          {rankName}
        </Headline>
        <AppText allowFontScaling={false} variant="section">
          {plural(steps, {
            one: `${count} step and ${distance}`,
            other: `${count} steps and ${distance}`,
          })}
        </AppText>
      </View>
      <TrailScene xp={xpRequired} season={useSeason()} width={PICTURE_WIDTH} height={200} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'center', gap: 2, paddingTop: 8 },
  level: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
