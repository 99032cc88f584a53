import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';

interface PagerProps {
  /** Names the arrows, as in "Previous week". */
  unit: 'day' | 'week' | 'month' | 'year';
  title: string;
  /** Left out at either end. */
  onEarlier?: () => void;
  onLater?: () => void;
  children?: ReactNode;
}

export function Pager({ unit, title, onEarlier, onLater, children }: PagerProps) {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      <View style={styles.middle}>
        <AppText variant="section" centred aria-live="polite">
          {title}
        </AppText>
        {children}
      </View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={!onLater}
        onPress={() => onLater?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  middle: { flex: 1 },
});
