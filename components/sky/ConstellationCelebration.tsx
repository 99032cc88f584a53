import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NightFrame } from '@/components/celebration/NightFrame';
import { AppText } from '@/components/common/AppText';
import { Reveal } from '@/components/common/Reveal';
import { NightCairn } from '@/components/scene/NightCairn';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useConstellationCelebration } from '@/hooks/sky/useConstellationCelebration';
import { STARLIGHT } from '@/styles/nightSky';
import { GUTTER } from '@/styles/theme';
import { clamp } from '@/utils/numbers';

import { ConstellationPicture } from './ConstellationPicture';
import { FinishedChart } from './FinishedChart';
import { ShootingStar } from './ShootingStar';

const EXTRA_LINE = 20;
/** Of the display face, as a share of its size. */
const LETTER_WIDTH = 0.4;

interface ConstellationCelebrationProps {
  number: number;
}

export function ConstellationCelebration({ number }: ConstellationCelebrationProps) {
  const { description, staging, skip, dismiss } = useConstellationCelebration(number);
  const { constellation, place, total, story, others, outlook, dates } = description;
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const fit = useSizeForHeight();
  const wordsAndButtons = fit(324, 456) + (others ? EXTRA_LINE : 0);
  const oneLineSize = (width - 2 * GUTTER) / (constellation.name.length * LETTER_WIDTH);
  const line = { centred: true, style: { fontSize: fit(14, 16) } };

  return (
    <NightFrame
      subject={`constellation-${number}`}
      picture={<ConstellationPicture description={description} />}
      onSkip={skip}
      onDismiss={dismiss}
    >
      <AppText variant="section" tone="quiet" centred style={{ fontSize: fit(15, 18) }}>
        Your {place}
      </AppText>
      <AppText
        variant="bigFigure"
        centred
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: fit(28, 44) }}
      >
        {total}
      </AppText>
      <View style={styles.sky}>
        <FinishedChart
          constellation={constellation}
          dates={dates}
          staging={staging}
          width={width}
          height={clamp(height - top - bottom - wordsAndButtons, 200, 480)}
        />
      </View>
      <Reveal
        isShown={staging.hasArrived}
        duration={staging.isInstant ? 0 : 500}
        style={styles.words}
      >
        <AppText
          variant="display"
          role="heading"
          centred
          maxFontSizeMultiplier={1.3}
          style={[styles.name, { fontSize: Math.min(fit(40, 60), oneLineSize) }]}
          testID="celebration-constellation"
        >
          {constellation.name}
        </AppText>
        <AppText {...line}>{story}</AppText>
        {others && <AppText {...line}>{others}</AppText>}
        <AppText {...line} variant="strong">
          {outlook}
        </AppText>
      </Reveal>
      {staging.hasArrived && !staging.isInstant && <ShootingStar />}
      <NightCairn width={width} height={fit(52, 116)} />
    </NightFrame>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, justifyContent: 'center' },
  words: { gap: 2, paddingHorizontal: GUTTER / 2, paddingBottom: 8 },
  name: { color: STARLIGHT },
});
