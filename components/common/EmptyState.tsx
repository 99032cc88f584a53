import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc, type Fill } from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  fill?: Fill;
  title: string;
  text: string;
}

export function EmptyState({ icon, fill, title, text }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} fill={fill} size={88} />
      <AppText variant="section" role="heading" aria-level={2} centred>
        {title}
      </AppText>
      <AppText tone="quiet" centred>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
});
