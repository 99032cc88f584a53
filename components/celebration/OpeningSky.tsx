import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Reveal } from '@/components/common/Reveal';
import { Layer } from '@/components/scene/Layer';
import { weatherPieces } from '@/components/scene/pieces';
import { ConstellationFigure } from '@/components/sky/ConstellationFigure';
import { TOP_LEVEL, XP_PER_STAR } from '@/config/ranks';
import { rankOf } from '@/game/climb/levels';
import { skyAt } from '@/game/sky/nightSky';
import type { Staging } from '@/hooks/celebration/useShow';
import { useGlide } from '@/hooks/common/useGlide';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { describeSky } from '@/hooks/sky/skyWords';
import { CLOUD_BANKS, OPEN_SKY } from '@/styles/scene/weather';
import { formatXp } from '@/utils/format';

interface CloudBankProps {
  side: keyof typeof CLOUD_BANKS;
  isParted: boolean;
  duration: number;
}

function CloudBank({ side, isParted, duration }: CloudBankProps) {
  const way = useSafeAreaFrame().width * (side === 'left' ? -0.8 : 0.8);
  const parted = useGlide(Number(isParted), { duration });
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - parted.get() ** 2,
    transform: [{ translateX: parted.get() * way }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, motion]}>
      <Layer viewBox="0 0 400 190" pieces={[{ drawing: CLOUD_BANKS[side] }]} />
    </Animated.View>
  );
}

interface OpeningSkyProps {
  stars: number;
  next: string;
  staging: Staging;
}

/** Clouds that part to show the constellation ahead. */
export function OpeningSky({ stars, next, staging }: OpeningSkyProps) {
  const fit = useSizeForHeight();
  const duration = staging.isInstant ? 0 : 1800;
  const sky = skyAt(stars);
  const xp = formatXp(XP_PER_STAR);
  const body = { fontSize: fit(14, 16) };
  return (
    <View style={styles.sky}>
      <CloudBank side="left" isParted={staging.hasArrived} duration={duration} />
      <CloudBank side="right" isParted={staging.hasArrived} duration={duration} />
      <Reveal
        isShown={staging.hasArrived}
        duration={duration}
        wait={0.6}
        offset={0}
        style={styles.open}
      >
        <AppText centred style={body}>
          {rankOf(TOP_LEVEL).line}
        </AppText>
        <View accessible role="img" aria-label={describeSky(stars)} style={styles.stars}>
          <Layer viewBox="0 0 400 190" pieces={weatherPieces(OPEN_SKY, 'dark')} />
          <View>
            <ConstellationFigure {...sky} on="dark" width={200} height={fit(52, 116)} />
          </View>
          <AppText variant="caption" tone="quiet">
            {sky.constellation.name}
          </AppText>
        </View>
        <View>
          <AppText centred style={body}>
            {t`Now every ${xp} lights a real star.`}
          </AppText>
          <AppText variant="strong" centred style={body} testID="celebration-next">
            {next}
          </AppText>
        </View>
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1 },
  stars: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  open: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingBottom: 8,
  },
});
