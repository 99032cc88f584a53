import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  main: { fill: 'mint', tone: 'onFill' },
  second: { fill: 'track', tone: 'ink' },
  danger: { fill: 'track', tone: 'danger' },
  plain: { fill: null, tone: 'ink' },
  disabled: { fill: 'track', tone: 'quiet' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  icon?: IconName;
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grows?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button({ label, kind = 'main', icon, compact, grows, ...rest }: ButtonProps) {
  const theme = useTheme();
  const { fill, tone } = KINDS[rest.disabled ? 'disabled' : kind];
  return (
    <Touchable
      {...rest}
      style={[
        styles.button,
        !compact && styles.full,
        grows && styles.grows,
        fill && { backgroundColor: theme[fill] },
      ]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <AppText variant={compact ? 'strong' : 'section'} tone={tone} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  full: { minHeight: 52 },
  grows: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
