import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { useAppState } from '@/hooks/common/useEngine';
import { useTodayInWords } from '@/hooks/home/useHome';

interface TodayButtonProps {
  children: ReactNode;
}

/** A button takes its name from what is in it, so a step redraws this view and not the button. */
function Spoken({ children }: TodayButtonProps) {
  return (
    <View role="group" aria-label={useTodayInWords()} collapsable={false} style={styles.content}>
      {children}
    </View>
  );
}

export function TodayButton({ children }: TodayButtonProps) {
  const { navigate } = useNavigation();
  const date = useAppState(({ walker }) => walker.today.date);
  return (
    <Touchable
      accessibilityHint={t`Opens the day`}
      onPress={() => navigate('Day', { date })}
      testID="today-ring"
    >
      <Spoken>{children}</Spoken>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
});
