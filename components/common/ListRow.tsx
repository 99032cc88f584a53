import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';

import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  trailing,
  onPress,
  testID,
  children,
}: ListRowProps) {
  const style = [styles.row, { borderColor: useTheme().hairline }];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="label" tone="quiet">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View style={style} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style} testID={testID}>
      {content}
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
  words: { flex: 1, gap: 4 },
});
