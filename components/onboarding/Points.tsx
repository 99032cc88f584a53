import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconDisc, type Fill } from '@/components/common/IconDisc';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

export interface Point {
  icon: IconName;
  fill: Fill;
  title: string;
  text: string;
}

interface PointsProps {
  points: readonly Point[];
}

export function Points({ points }: PointsProps) {
  const fit = useSizeForHeight();
  return (
    <View style={{ gap: fit(10, 20) }}>
      {points.map(({ icon, fill, title, text }) => (
        <View key={title} style={styles.point} accessible>
          <IconDisc name={icon} fill={fill} size={fit(38, 48)} />
          <View style={styles.words}>
            <AppText variant="strong">{title}</AppText>
            <AppText tone="quiet" style={{ fontSize: fit(14, 16) }}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1, gap: 1 },
});
