import { StyleSheet, View } from 'react-native';

import { Burst, type BurstProps } from '@/components/lottie/Burst';

interface BurstAtProps extends BurstProps {
  x: number | `${number}%`;
  y: number | `${number}%`;
}

/** A burst from a point in its parent. */
export function BurstAt({ x, y, kind, size }: BurstAtProps) {
  return (
    <View style={[styles.point, { left: x, top: y }]}>
      <Burst kind={kind} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  point: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
