import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Section } from '@/components/common/Section';
import { CONSTELLATIONS } from '@/game/sky/constellations';
import { GUTTER } from '@/styles/theme';
import { formatNumber } from '@/utils/format';
import { clamp } from '@/utils/numbers';

import { ConstellationTile } from './ConstellationTile';

/** A tile is five native views, which a cheap phone has to hold all at once. */
const MOST_ON_A_PAGE = 9;
const NARROWEST_TILE = 108;
const GAP = 8;

interface FinishedConstellationsProps {
  count: number;
}

/** The latest first, a page at a time. The last page is full too, so that its arrows stay in place. */
export function FinishedConstellations({ count }: FinishedConstellationsProps) {
  const [page, setPage] = useState(0);
  const room = useSafeAreaFrame().width - 2 * GUTTER + GAP;
  const narrowest = NARROWEST_TILE * useWindowDimensions().fontScale + GAP;
  const columns = clamp(Math.floor(room / narrowest), 1, MOST_ON_A_PAGE);
  const onAPage = MOST_ON_A_PAGE - (MOST_ON_A_PAGE % columns);
  const earlier = Math.max(0, count - (page + 1) * onAPage);
  const shown = CONSTELLATIONS.slice(earlier, Math.min(count, earlier + onAPage)).reverse();
  const first = formatNumber(earlier + 1);
  const last = formatNumber(earlier + shown.length);
  const all = formatNumber(count);

  return (
    <Section title={t({ message: 'Finished', context: 'constellations' })}>
      {count > onAPage && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t`Earlier constellations`}
            disabled={earlier === 0}
            onPress={() => setPage(page + 1)}
          />
          <AppText variant="strong" centred aria-live="polite" style={styles.range}>
            {t({ message: `${first}–${last} of ${all}`, comment: 'A page of constellations.' })}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t`Later constellations`}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
        </View>
      )}
      <View style={styles.tiles}>
        {shown.map((constellation) => (
          <ConstellationTile
            key={constellation.number}
            constellation={constellation}
            width={Math.floor(room / columns) - GAP}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 4 },
  range: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingTop: 4 },
});
