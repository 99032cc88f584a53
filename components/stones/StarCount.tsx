import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useTheme } from '@/hooks/common/useTheme';
import { formatStars } from '@/hooks/scene/stopWords';
import { RADIUS } from '@/styles/theme';

interface StarCountProps {
  stars: number;
  testID?: string;
}

export function StarCount({ stars, testID }: StarCountProps) {
  return (
    <View style={[styles.row, { backgroundColor: useTheme().raised }]}>
      <Icon name="star" size={15} tone="gold" />
      <AppText variant="label" style={styles.count} testID={testID}>
        {formatStars(stars)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
  },
  count: { fontWeight: '700' },
});
