import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Deferred } from '@/components/common/Deferred';
import { FigureRow } from '@/components/common/FigureRow';
import { Reveal } from '@/components/common/Reveal';
import { TrailScene } from '@/components/scene/TrailScene';
import { isYear } from '@/game/recap/periods';
import { useMeasure } from '@/hooks/common/useMeasure';
import {
  describeDays,
  monthCaption,
  recapFigures,
  recapTitle,
  yearCaption,
  type Voice,
} from '@/hooks/recap/recapWords';
import type { RecapShow } from '@/hooks/recap/useRecap';
import { formatNumber } from '@/utils/format';

import { MonthTrail } from './MonthTrail';
import { YearWheel } from './YearWheel';

/** A picture is taken on its first frame, too soon to measure the room for its art. */
const ART_IN_A_PICTURE = { month: 280, year: 320 };

interface RecapStoryProps {
  show: RecapShow;
  voice: Voice;
  width: number;
  fit: (small: number, full: number) => number;
}

/** A month or a year from its title down to the land where it ended, on screen or in a picture. */
export function RecapStory({ show, voice, width, fit }: RecapStoryProps) {
  const { recap, season, units, today, staging, buildUpMs } = show;
  const [room, onLayout] = useMeasure();
  const isPicture = voice === 'my';
  const isMonth = !isYear(recap.period);
  const Art = isMonth ? MonthTrail : YearWheel;
  const artHeight = isPicture ? ART_IN_A_PICTURE[isMonth ? 'month' : 'year'] : room?.height;
  const text = { centred: true, allowFontScaling: !isPicture };
  const hero = { ...text, variant: 'hero', maxFontSizeMultiplier: 1.2 } as const;
  const title = recapTitle(recap.period, voice, isPicture ? undefined : today);
  const totalId = isPicture ? undefined : 'celebration-recap';

  return (
    <>
      <View style={styles.words}>
        {isMonth ? (
          <>
            <AppText {...text} variant="title" role="heading" style={{ fontSize: fit(18, 24) }}>
              {title}
            </AppText>
            <AppText {...hero} style={{ fontSize: fit(38, 60) }} testID={totalId}>
              {formatNumber(recap.steps)}
            </AppText>
          </>
        ) : (
          <AppText {...hero} role="heading" style={{ fontSize: fit(32, 50) }}>
            {title}
          </AppText>
        )}
        <AppText {...text} variant="strong" style={{ fontSize: fit(14, 17) }}>
          {(isMonth ? monthCaption : yearCaption)(recap, voice)}
        </AppText>
      </View>
      <View onLayout={onLayout} style={styles.room}>
        <View
          accessible
          role="img"
          aria-label={describeDays(recap)}
          style={StyleSheet.absoluteFill}
        />
        {artHeight !== undefined && (
          <View style={[styles.art, { width, height: artHeight }]} testID="recap-art">
            <Deferred>
              <Art {...show} width={width} height={artHeight} totalId={totalId} />
            </Deferred>
          </View>
        )}
      </View>
      <Reveal isShown={staging.hasArrived} duration={buildUpMs / 4} style={styles.figures}>
        <FigureRow minWidth="30%">
          {recapFigures(recap, units).map(({ label, value }) => (
            <View key={label} accessible>
              <AppText {...text} variant="figure" style={{ fontSize: fit(17, 22) }}>
                {value}
              </AppText>
              <AppText {...text} tone="quiet" style={{ fontSize: fit(12, 14) }}>
                {label}
              </AppText>
            </View>
          ))}
        </FigureRow>
      </Reveal>
      <View aria-hidden style={[styles.scene, { height: fit(96, 184) }]}>
        <Deferred>
          <TrailScene xp={recap.totalXp} season={season} width={width} height={fit(96, 184)} />
        </Deferred>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: 8, zIndex: 1 },
  room: { flexGrow: 1, minHeight: 200, justifyContent: 'center' },
  art: { position: 'absolute', direction: 'ltr' },
  figures: { paddingHorizontal: 8, paddingBottom: 2 },
  scene: { justifyContent: 'flex-end' },
});
