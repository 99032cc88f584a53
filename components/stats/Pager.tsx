import { t } from '@lingui/core/macro';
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
  /** Makes a month's title a button. */
  onChoose?: () => void;
}

export function Pager({ unit, title, onEarlier, onLater, onChoose }: PagerProps) {
  const labels = {
    day: { earlier: t`Previous day`, later: t`Next day` },
    week: { earlier: t`Previous week`, later: t`Next week` },
    month: { earlier: t`Previous month`, later: t`Next month` },
  }[unit];
  const words = (
    <AppText variant="section" centred aria-live="polite" style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={labels.earlier}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      {onChoose ? (
        <Touchable
          aria-label={t`${title}: choose a month`}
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
        label={labels.later}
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
