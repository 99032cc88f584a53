import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';

interface BannerProps extends CardProps {
  icon: IconName;
  title: string;
  text: string;
  trailing?: ReactNode;
}

export function Banner({ icon, title, text, trailing, children, ...rest }: BannerProps) {
  return (
    <Card tint="lemonWash" {...rest}>
      <View style={styles.row}>
        <Icon name={icon} size={24} />
        <View style={styles.words} aria-live="polite">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="label">{text}</AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
});
