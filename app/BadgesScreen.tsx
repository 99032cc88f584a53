import { msg, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { BadgeTile } from '@/components/badges/BadgeTile';
import { Figure } from '@/components/common/Figure';
import { HistoryScreen } from '@/components/common/HistoryScreen';
import { Section } from '@/components/common/Section';
import { BADGE_CATEGORIES } from '@/config/badges';
import { useBadges } from '@/hooks/badges/useBadges';
import { formatNumber } from '@/utils/format';
import { translated } from '@/utils/translated';

const TITLES = translated({
  milestone: msg`Steps`,
  streak: msg`Streaks`,
  distance: msg`Distance`,
  duel: msg`Duels`,
});

export function BadgesScreen() {
  const badges = useBadges();
  const earned = badges.filter((badge) => badge.earnedAt).length;
  const total = formatNumber(badges.length);
  return (
    <HistoryScreen title={t`Badges`}>
      <Figure
        value={formatNumber(earned)}
        label={
          earned === 0
            ? t`of ${total} earned. Each says what it takes.`
            : t({ message: `of ${total} earned`, comment: 'Under the number of badges earned.' })
        }
        testID="badges-earned"
      />
      {BADGE_CATEGORIES.map((category) => (
        <Section key={category} title={TITLES[category]}>
          <View style={styles.grid}>
            {badges.map(
              (badge) => badge.category === category && <BadgeTile key={badge.id} badge={badge} />,
            )}
          </View>
        </Section>
      ))}
    </HistoryScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
