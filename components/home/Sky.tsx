import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layer } from '@/components/scene/Layer';
import { weatherPieces } from '@/components/scene/pieces';
import { useTheme } from '@/hooks/common/useTheme';
import { useHour } from '@/hooks/home/useHome';
import { SKY_SIDE, SKY_SIDES } from '@/styles/scene/weather';

interface SkyProps {
  ringSize: number;
}

/** The sun or moon, clouds and stars, on each side of the ring and clear of all text. */
export const Sky = memo(function Sky({ ringSize }: SkyProps) {
  const { scheme } = useTheme();
  return (
    <View style={[styles.sky, { height: ringSize, gap: ringSize - 12 }]}>
      {SKY_SIDES[useHour().phase].map((weather, side) => (
        <View key={side} style={styles.side}>
          <Layer
            viewBox={`0 0 ${SKY_SIDE.width} ${SKY_SIDE.height}`}
            pieces={weatherPieces(weather, scheme)}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  side: { flex: 1 },
});
