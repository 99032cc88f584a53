import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { xpOfStar } from '@/game/climb/levels';
import { lastStarOf, type Constellation } from '@/game/sky/constellations';
import { useEngine } from '@/hooks/common/useEngine';
import { useDateReached } from '@/hooks/levels/useDateReached';
import { RADIUS } from '@/styles/theme';
import { formatDate } from '@/utils/format';

import { ConstellationFigure } from './ConstellationFigure';
import { NightCard } from './NightCard';

interface ConstellationTileProps {
  constellation: Constellation;
  width: number;
}

export function ConstellationTile({ constellation, width }: ConstellationTileProps) {
  const { number, name, size } = constellation;
  const { celebrations } = useEngine();
  const finishedOn = useDateReached(xpOfStar(lastStarOf(constellation)));
  const date = finishedOn ? formatDate(finishedOn) : '';
  return (
    <Touchable
      aria-label={t`${name}, finished ${date}`}
      accessibilityHint={t`Replays the celebration`}
      onPress={() => celebrations.showAgain({ kind: 'constellation', number })}
      style={{ width }}
    >
      <NightCard style={styles.tile}>
        <ConstellationFigure
          constellation={constellation}
          lit={size}
          width={width - 16}
          height={88}
          on="dark"
        />
        <AppText variant="label" centred style={styles.name}>
          {name}
        </AppText>
        <View style={styles.replay}>
          <Icon name="play-circle" size={14} tone="quiet" />
          <AppText variant="caption" tone="quiet" style={styles.date}>
            {date}
          </AppText>
        </View>
      </NightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  name: { marginVertical: 'auto', alignSelf: 'stretch', fontWeight: '700' },
  replay: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  date: { flexShrink: 1 },
});
