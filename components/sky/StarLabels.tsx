import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { ArtLabel } from '@/components/celebration/ArtLabel';
import { AppText } from '@/components/common/AppText';
import { clamp } from '@/utils/numbers';

import type { PlacedChart } from './chartLayout';
import { placeLabels } from './labelLayout';

const LARGEST_TEXT = 1.4;

interface StarLabelsProps {
  chart: PlacedChart;
  /** Of the lit stars, in their order. */
  dates: readonly string[];
}

/** Lies over a chart. It has no room for every star, so screen readers get `describeStars`. */
export const StarLabels = memo(function StarLabels({ chart, dates }: StarLabelsProps) {
  const fontScale = clamp(useWindowDimensions().fontScale, 1, LARGEST_TEXT);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.unmirrored]}>
      {placeLabels(chart, dates, fontScale).map(({ place, name, date, ...box }) => (
        <ArtLabel key={place} {...box}>
          {name && (
            <AppText variant="caption" style={styles.name}>
              {name}
            </AppText>
          )}
          {date && (
            <AppText variant="caption" tone="quiet">
              {date}
            </AppText>
          )}
        </ArtLabel>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  unmirrored: { direction: 'ltr' },
  name: { fontWeight: '700' },
});
