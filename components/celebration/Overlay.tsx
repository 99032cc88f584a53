import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PAINTS, type Drawing } from '@/styles/scene/drawing';

const NAMED: Partial<Record<string, string>> = PAINTS;
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' } as const;

interface OverlayProps {
  drawing: Drawing;
  /** It is drawn once under each of these. */
  transforms?: (string | undefined)[];
  viewBox?: string;
}

/** A drawing over all of its parent. Unlike a scene's, its paints are unlit and may be translucent. */
export function Overlay({ drawing, transforms = [undefined], viewBox }: OverlayProps) {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={styles.overlay} aria-hidden>
      {transforms.map((transform) =>
        drawing.map(([paint, d, strokeWidth], index) => {
          const colour = NAMED[paint] ?? paint;
          const ink = strokeWidth ? { ...ROUND, stroke: colour, strokeWidth } : { fill: colour };
          return <Path key={index} d={d} transform={transform} {...ink} />;
        }),
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
