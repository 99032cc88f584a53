import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';

import { Icon, type IconName } from './Icon';

export type Fill = 'mint' | 'lemon' | 'pink';

interface IconDiscProps {
  name: IconName;
  /** Grey when left out. */
  fill?: Fill | 'gold';
  size?: number;
}

export function IconDisc({ name, fill, size = 40 }: IconDiscProps) {
  const backgroundColor = useTheme()[fill ?? 'track'];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} tone={fill ? 'onFill' : 'quiet'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
