import { StyleSheet, View } from 'react-native';

import { BadgeTile } from '@/components/badges/BadgeTile';
import { Figure } from '@/components/common/Figure';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { BADGE_CATEGORIES } from '@/config/badges';
import { useBadges } from '@/hooks/badges/useBadges';
import { formatNumber } from '@/utils/format';

const TITLES = { milestone: 'Steps', streak: 'Streaks', distance: 'Distance', duel: 'Duels' };

export function BadgesScreen() {
  const badges = useBadges();
  const earned = badges.filter((badge) => badge.earnedAt).length;
  return (
    <Screen title="Badges">
      <Figure
        value={formatNumber(earned)}
        label={`of ${badges.length} earned${earned === 0 ? '. Each says what it takes.' : ''}`}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
