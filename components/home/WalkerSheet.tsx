import { msg, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Sheet } from '@/components/common/Sheet';
import { WalkerFigure } from '@/components/scene/WalkerFigure';
import { BandScene } from '@/components/stones/BandScene';
import type { Band } from '@/config/ranks';
import { useEngine } from '@/hooks/common/useEngine';
import { useLook } from '@/hooks/home/useHome';
import { usePlace, useSeason } from '@/hooks/scene/useScene';
import { JACKETS, SKINS } from '@/styles/scene/figure';
import { RADIUS } from '@/styles/theme';
import { translated } from '@/utils/translated';

import { Swatches } from './Swatches';

interface WalkerSheetProps {
  band: Band;
  onClose: () => void;
}

const KIT_SO_FAR = translated<Band>({
  Meadow: msg`Your kit: a sun hat. The Woodland adds a walking staff.`,
  Woodland: msg`Your kit: a sun hat, a walking staff. The River adds a rucksack.`,
  River: msg`Your kit: a sun hat, a walking staff, a rucksack. The Canyon adds a scarf.`,
  Canyon: msg`Your kit: a sun hat, a walking staff, a rucksack, a scarf. The Highland adds a bedroll.`,
  Highland: msg`Your kit: a sun hat, a walking staff, a rucksack, a scarf, a bedroll. The Summit adds a lantern.`,
  Summit: msg`Your kit: a sun hat, a walking staff, a rucksack, a scarf, a bedroll, a lantern.`,
});

export function WalkerSheet({ band, onClose }: WalkerSheetProps) {
  const { dressWalker } = useEngine();
  const look = useLook();
  return (
    <Sheet title={t`Your walker`} onClose={onClose}>
      <BandScene band={band} land={usePlace().land} season={useSeason()} style={styles.portrait}>
        <WalkerFigure band={band} scale={2.1} />
      </BandScene>
      <AppText variant="label" tone="quiet">
        {KIT_SO_FAR[band]}
      </AppText>
      <Swatches
        label={t`Skin`}
        swatches={SKINS}
        chosen={look.skin}
        onChoose={(skin) => dressWalker({ ...look, skin })}
      />
      <Swatches
        label={t`Jacket`}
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
