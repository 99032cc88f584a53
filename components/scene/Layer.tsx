import { StyleSheet, View } from 'react-native';
import Svg, { Path, type SvgProps } from 'react-native-svg';

import { shapesOf, type Piece, type Shape } from './shapes';

interface ShapesProps extends SvgProps {
  shapes: Shape[];
}

export function Shapes({ shapes, ...svg }: ShapesProps) {
  return (
    <Svg {...svg} strokeLinecap="round" strokeLinejoin="round" style={styles.svg} aria-hidden>
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
}

interface LayerProps extends Pick<SvgProps, 'viewBox' | 'preserveAspectRatio'> {
  shapes?: Shape[];
  /** Drawn over the shapes. */
  pieces?: Piece[];
}

/** Art on a sheet that fills its parent. */
export function Layer({ shapes = [], pieces = [], ...box }: LayerProps) {
  return (
    <View style={styles.layer}>
      <Shapes {...box} width="100%" height="100%" shapes={[...shapes, ...shapesOf(...pieces)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  svg: { flexShrink: 0 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
