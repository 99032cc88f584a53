import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useShownForVisit } from '@/hooks/common/useShownForVisit';
import { useTheme } from '@/hooks/common/useTheme';
import { useStreak } from '@/hooks/streak/useStreak';
import { RADIUS } from '@/styles/theme';

import { WalkLeft } from './WalkLeft';

/** What keeps the streak tonight. It stays once that is walked, so that the scene holds still. */
export function EveningLine() {
  const { days, isWon, isEvening } = useStreak();
  const backgroundColor = useTheme().glass;
  const isAtStake = isEvening && days > 0;
  const [wasUnmet] = useShownForVisit(isAtStake && !isWon);
  if (!isAtStake || (isWon && !wasUnmet)) return null;

  return (
    <View accessible style={[styles.line, { backgroundColor }]} testID="evening-line">
      <Icon name="flame" tone="flame" />
      <View style={styles.words}>
        <AppText variant="caption">{isWon ? t`Today is won` : t`To keep your streak`}</AppText>
        <AppText variant="label" style={styles.figures}>
          {isWon ? t`Your streak carries on` : <WalkLeft />}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingStart: 12,
    paddingEnd: 18,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1 },
  figures: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
