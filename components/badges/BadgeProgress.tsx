import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Badge } from '@/config/badges';
import { useBadgeAmount, useBadgePercent } from '@/hooks/badges/useBadges';

interface BadgeProgressProps {
  badge: Badge;
}

// Apart from the bar, which a single step seldom moves.
function SoFar({ badge }: BadgeProgressProps) {
  const amount = useBadgeAmount(badge);
  return (
    <AppText variant="caption" tone="quiet" centred>
      {t({
        message: `${amount} so far`,
        comment: 'The amount is a number, steps, days or a distance. Short.',
      })}
    </AppText>
  );
}

export function BadgeProgress({ badge }: BadgeProgressProps) {
  const percent = useBadgePercent(badge);
  return (
    <>
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={badge.title} fraction={percent / 100} />
      </View>
      <SoFar badge={badge} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: 64, marginVertical: 2 },
});
