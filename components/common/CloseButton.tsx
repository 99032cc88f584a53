import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CloseButtonProps {
  label: string;
  onPress: () => unknown;
}

/** A card's small cross. Its target reaches into the space around it. */
export function CloseButton({ label, onPress }: CloseButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="close" size={22} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -10,
    marginVertical: -5,
  },
});
