import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Band } from '@/config/ranks';
import { useLook } from '@/hooks/home/useHome';
import { FIGURE_BOX, figureParts, type FigurePart } from '@/styles/scene/figure';

import { Layer } from './Layer';
import { viewBoxOf } from './sceneLayout';

const VIEW_BOX = viewBoxOf(FIGURE_BOX);

interface SwingingPartProps extends FigurePart {
  scale: number;
  paces: SharedValue<number>;
}

function SwingingPart({ drawing, joint, swing, scale, paces }: SwingingPartProps) {
  const pivot = {
    transformOrigin: [-FIGURE_BOX.left * scale, (joint - FIGURE_BOX.top) * scale, 0],
  };
  const motion = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(Math.sin(paces.get() * Math.PI) * swing).toFixed(1)}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, pivot, motion]}>
      <Layer viewBox={VIEW_BOX} pieces={[{ drawing }]} />
    </Animated.View>
  );
}

interface WalkerFigureProps {
  band: Band;
  scale: number;
  /** The figure strides as this rises, and stands at each whole number. */
  paces?: SharedValue<number>;
}

export const WalkerFigure = memo(function WalkerFigure({ band, scale, paces }: WalkerFigureProps) {
  const parts = figureParts(band, useLook());
  return (
    <View style={{ width: FIGURE_BOX.width * scale, height: FIGURE_BOX.height * scale }}>
      {paces ? (
        parts.map((part, index) => (
          <SwingingPart key={index} {...part} scale={scale} paces={paces} />
        ))
      ) : (
        <Layer viewBox={VIEW_BOX} pieces={parts.map(({ drawing }) => ({ drawing }))} />
      )}
    </View>
  );
});
