import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, type SvgProps } from 'react-native-svg';

import { pathPropsOf, type Piece } from './pieces';

interface LayerProps extends Pick<SvgProps, 'viewBox' | 'preserveAspectRatio'> {
  pieces: Piece[];
}

/** Rows of the art tables, on a sheet that fills its parent. */
export function Layer({ pieces, ...box }: LayerProps) {
  return (
    <View style={styles.layer} aria-hidden>
      <Svg {...box} width="100%" height="100%">
        {pieces.map(({ drawing, light, ...group }, piece) => (
          <G key={piece} {...group} strokeLinecap="round" strokeLinejoin="round">
            {drawing.map((mark, index) => (
              <Path key={index} {...pathPropsOf(mark, light)} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
