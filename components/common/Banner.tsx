import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card, type CardProps } from './Card';
import { CloseButton } from './CloseButton';
import { Icon, type IconName } from './Icon';

interface BannerProps extends CardProps {
  icon?: IconName;
  title: string;
  text?: string;
  /** A short button, beside the words where both fit. Leave out the icon to make room for it. */
  action?: ReactNode;
  onClose?: () => unknown;
  closeLabel?: string;
}

export function Banner({
  icon,
  title,
  text,
  action,
  onClose,
  closeLabel,
  children,
  style,
  ...rest
}: BannerProps) {
  return (
    <Card tint="lemonWash" {...rest} style={[styles.card, style]}>
      <View style={styles.row}>
        {icon && <Icon name={icon} />}
        <View style={[styles.middle, !icon && styles.inset]}>
          <View style={styles.words} aria-live="polite">
            <AppText variant="strong" style={styles.title}>
              {title}
            </AppText>
            {!!text && <AppText style={styles.text}>{text}</AppText>}
          </View>
          {action}
        </View>
        {onClose && <CloseButton label={closeLabel ?? t`Dismiss`} onPress={onClose} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 11, paddingVertical: 8, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  inset: { marginStart: 4 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 135 },
  title: { fontSize: 15 },
  text: { fontSize: 13 },
});
