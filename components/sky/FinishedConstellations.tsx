import { startTransition, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { CONSTELLATIONS } from '@/game/sky/constellations';
import { GUTTER } from '@/styles/theme';

import { ConstellationTile } from './ConstellationTile';

const FIRST_SHOWN = 6;
const NARROWEST_TILE = 108;
const GAP = 8;

interface FinishedConstellationsProps {
  count: number;
}

/** The latest first. The rest wait for a tap, so that years of them cost Levels no time. */
export function FinishedConstellations({ count }: FinishedConstellationsProps) {
  const [showsAll, setShowsAll] = useState(false);
  const room = useSafeAreaFrame().width - 2 * GUTTER + GAP;
  const narrowest = NARROWEST_TILE * useWindowDimensions().fontScale + GAP;
  const width = Math.floor(room / Math.max(1, Math.floor(room / narrowest))) - GAP;
  const shown = CONSTELLATIONS.slice(
    showsAll ? 0 : Math.max(0, count - FIRST_SHOWN),
    count,
  ).reverse();
  return (
    <>
      <Section title="Finished">
        <View style={styles.tiles}>
          {shown.map((constellation) => (
            <ConstellationTile
              key={constellation.number}
              constellation={constellation}
              width={width}
            />
          ))}
        </View>
      </Section>
      {shown.length < count && (
        <Button
          label={`Show all ${count}`}
          kind="second"
          compact
          onPress={() => startTransition(() => setShowsAll(true))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingTop: 4 },
});
