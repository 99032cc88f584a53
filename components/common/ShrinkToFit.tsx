import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpill } from '@/hooks/common/useMeasure';

interface ShrinkToFitProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** Centres text in a shape that cannot grow, and scales it down when it would spill out. */
export function ShrinkToFit({ width, height, children }: ShrinkToFitProps) {
  const [natural, onLayout, ref] = useSpill({ width, height });
  const scale = natural ? Math.min(1, width / natural.width, height / natural.height) : 1;
  return (
    <View style={[styles.centre, styles.frame, { width, height }]}>
      <View style={[styles.centre, styles.unbounded, { transform: [{ scale }] }]}>
        <View style={styles.centre} ref={ref} onLayout={onLayout}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden' },
  unbounded: { position: 'absolute', width: 1000, height: 500 },
});
