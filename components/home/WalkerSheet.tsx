import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Sheet } from '@/components/common/Sheet';
import { WalkerFigure } from '@/components/scene/WalkerFigure';
import { BandScene } from '@/components/stones/BandScene';
import { BANDS, KIT_NAMES, type Band } from '@/config/ranks';
import { useEngine } from '@/hooks/common/useEngine';
import { useLook } from '@/hooks/home/useHome';
import { JACKETS, SKINS } from '@/styles/scene/figure';
import { RADIUS } from '@/styles/theme';

import { Swatches } from './Swatches';

interface WalkerSheetProps {
  band: Band;
  onClose: () => void;
}

function describeKit(band: Band) {
  const reached = BANDS.indexOf(band) + 1;
  const kit = BANDS.slice(0, reached).map((each) => KIT_NAMES[each]);
  const next = BANDS[reached];
  return `Your kit: ${kit.join(', ')}.${next ? ` The ${next} adds ${KIT_NAMES[next]}.` : ''}`;
}

export function WalkerSheet({ band, onClose }: WalkerSheetProps) {
  const { dressWalker } = useEngine();
  const look = useLook();
  return (
    <Sheet title="Your walker" onClose={onClose}>
      <BandScene band={band} style={styles.portrait}>
        <WalkerFigure band={band} scale={2.1} />
      </BandScene>
      <AppText variant="label" tone="quiet">
        {describeKit(band)}
      </AppText>
      <Swatches
        label="Skin"
        swatches={SKINS}
        chosen={look.skin}
        onChoose={(skin) => dressWalker({ ...look, skin })}
      />
      <Swatches
        label="Jacket"
        swatches={JACKETS}
        chosen={look.jacket}
        onChoose={(jacket) => dressWalker({ ...look, jacket })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', paddingVertical: 10, borderRadius: RADIUS.card },
});
