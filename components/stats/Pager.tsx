import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';

interface PagerProps {
  /** Names the arrows, as in "Previous week". */
  unit: 'day' | 'week' | 'month';
  title: string;
  /** Left out at either end. */
  onEarlier?: () => void;
  onLater?: () => void;
  /** Makes the title a button. */
  onChoose?: () => void;
}

export function Pager({ unit, title, onEarlier, onLater, onChoose }: PagerProps) {
  const words = (
    <AppText variant="section" centred aria-live="polite" style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      {onChoose ? (
        <Touchable
          aria-label={`${title}: choose a ${unit}`}
          onPress={onChoose}
          style={[styles.row, styles.middle]}
        >
          {words}
          <Icon name="chevron-down" size={18} />
        </Touchable>
      ) : (
        <View style={[styles.row, styles.middle]}>{words}</View>
      )}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  middle: { flex: 1, justifyContent: 'center' },
  title: { flexShrink: 1 },
});
