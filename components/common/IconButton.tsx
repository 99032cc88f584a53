import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { TOUCH } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

export function IconButton({ icon, label, ...rest }: IconButtonProps) {
  const backgroundColor = useTheme().track;
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, { backgroundColor }, rest.disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH / 2, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
