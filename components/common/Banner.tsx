import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';

interface BannerProps extends CardProps {
  icon: IconName;
  title: string;
  text?: string;
  trailing?: ReactNode;
}

export function Banner({ icon, title, text, trailing, children, style, ...rest }: BannerProps) {
  return (
    <Card tint="lemonWash" {...rest} style={[styles.card, style]}>
      <View style={styles.row}>
        <Icon name={icon} />
        <View style={styles.words} aria-live="polite">
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {!!text && <AppText style={styles.text}>{text}</AppText>}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 11, paddingVertical: 8, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  title: { fontSize: 15 },
  text: { fontSize: 13 },
});
