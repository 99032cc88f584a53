import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTapNote } from '@/hooks/common/useTapShield';
import { TOUCH } from '@/styles/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, ...rest }: TouchableProps) {
  const noteTap = useTapNote();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => {
        noteTap(event);
        return onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.6 },
});
