import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';

import { Icon, type IconName } from './Icon';

export type Fill = 'mint' | 'lemon' | 'pink';

interface IconDiscProps {
  name: IconName;
  /** Grey when left out. */
  fill?: Fill | 'gold';
  /** A fill that is not one of the theme's. */
  colour?: string;
  size?: number;
}

export function IconDisc({ name, fill, colour, size = 40 }: IconDiscProps) {
  const theme = useTheme();
  const backgroundColor = colour ?? theme[fill ?? 'track'];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} tone={(fill ?? colour) ? 'onFill' : 'quiet'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
