import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconDisc } from '@/components/common/IconDisc';
import type { ShownBadge } from '@/hooks/badges/useBadges';

import { BadgeProgress } from './BadgeProgress';

const LOOKS = {
  milestone: { icon: 'footsteps', fill: 'mint' },
  streak: { icon: 'flame', fill: 'gold' },
  distance: { icon: 'map', fill: 'lemon' },
  duel: { icon: 'trophy', fill: 'pink' },
} as const;

interface BadgeTileProps {
  badge: ShownBadge;
}

export function BadgeTile({ badge }: BadgeTileProps) {
  const { id, category, title, condition, earnedAt } = badge;
  const { icon, fill } = LOOKS[category];
  return (
    <View
      accessible
      role="group"
      aria-label={earnedAt && t`${title}: ${condition}. Earned ${earnedAt}`}
      style={styles.tile}
      testID={`badge-${id}`}
    >
      <IconDisc name={icon} fill={earnedAt ? fill : undefined} size={60} />
      <AppText variant="label" tone={earnedAt ? 'ink' : 'quiet'} centred style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" tone="quiet" centred>
        {condition}
      </AppText>
      {earnedAt ? (
        <AppText variant="caption" tone="success" centred>
          {earnedAt}
        </AppText>
      ) : (
        <BadgeProgress badge={badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: '33.3%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 1,
  },
  title: { fontWeight: '700', marginTop: 4 },
});
