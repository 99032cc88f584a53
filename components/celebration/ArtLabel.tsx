import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShrinkToFit } from '@/components/common/ShrinkToFit';

interface ArtLabelProps {
  /** Of its middle. */
  x: number;
  y: number;
  width: number;
  height: number;
  children: ReactNode;
}

/** Text at a fixed place in a drawing. */
export function ArtLabel({ x, y, width, height, children }: ArtLabelProps) {
  return (
    <View style={[styles.label, { left: x - width / 2, top: y - height / 2 }]}>
      <ShrinkToFit width={width} height={height}>
        {children}
      </ShrinkToFit>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
