import { t } from '@lingui/core/macro';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/hooks/common/useTheme';
import { useStreak } from '@/hooks/streak/useStreak';
import { RADIUS } from '@/styles/theme';
import { formatDays, formatNumber } from '@/utils/format';

import { StreakSheet } from './StreakSheet';

function describeTonight(days: number) {
  if (days === 0) return t({ message: 'Starts tonight', comment: 'The streak does. Very short.' });
  const count = formatNumber(days + 1);
  return t({ message: `${count} tonight`, comment: 'The streak’s days at midnight. Very short.' });
}

function speakStreak(days: number, isWon: boolean) {
  const length = formatDays(days);
  if (!isWon) return t`Streak: ${length}`;
  if (days === 0) return t`Streak: today is won, so it starts tonight`;
  const count = formatNumber(days + 1);
  return t`Streak: ${length}. Today is won, which makes it ${count} tonight`;
}

interface PillProps {
  days: number;
  isWon: boolean;
}

const Pill = memo(function Pill({ days, isWon }: PillProps) {
  const backgroundColor = useTheme().glass;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={speakStreak(days, isWon)}
        accessibilityHint={t`Opens your streak`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
        testID="streak-pill"
      >
        <View style={[styles.pill, { backgroundColor }]}>
          <Icon name="flame" size={18} tone={days > 0 || isWon ? 'flame' : 'quiet'} />
          <View style={styles.words}>
            <AppText variant="label" style={styles.bold} testID="streak">
              {formatDays(days)}
            </AppText>
            {isWon && <AppText style={styles.tonight}>{describeTonight(days)}</AppText>}
          </View>
          <Icon name="chevron-down" size={12} tone="quiet" />
        </View>
      </Touchable>
      {isOpen && <StreakSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});

/** The streak counts finished days, so a goal met today shows as what it will be tonight. */
export function StreakPill() {
  const { days, isWon } = useStreak();
  // The step that wins the day has much else to redraw, so this follows it.
  const wasWon = useDeferredValue(isWon);
  return <Pill days={days} isWon={isWon && wasWon} />;
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 9,
    paddingVertical: 1,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  tonight: { fontSize: 11 },
});
