import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';

interface OfflineAdButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  testID: string;
}

/** A reward that no ad can earn for now, as one quiet line. */
export function OfflineAdButton({ label, icon, ...rest }: OfflineAdButtonProps) {
  return (
    <Touchable {...rest} disabled style={styles.row}>
      <Icon name={icon} size={16} tone="quiet" />
      <AppText variant="label" tone="quiet" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" tone="quiet" style={styles.note}>
        {t`Needs a connection`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
  },
  label: { flexGrow: 1, flexShrink: 1, fontWeight: '700' },
  note: { flexShrink: 1 },
});
