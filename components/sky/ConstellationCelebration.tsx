import { selectOrdinal } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NewGround } from '@/components/celebration/NewGround';
import { NightFrame } from '@/components/celebration/NightFrame';
import { PICTURE_WIDTH } from '@/components/celebration/ShareCard';
import { AppText } from '@/components/common/AppText';
import { Reveal } from '@/components/common/Reveal';
import { useGroundAt } from '@/hooks/celebration/useGroundAt';
import { AT_REST } from '@/hooks/celebration/useShow';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useConstellationCelebration } from '@/hooks/sky/useConstellationCelebration';
import { GUTTER } from '@/styles/theme';
import { formatNumber } from '@/utils/format';
import { clamp } from '@/utils/numbers';

import { FinishedChart } from './FinishedChart';
import { ShootingStar } from './ShootingStar';
import { SkyHeading } from './SkyHeading';
import { SkyPicture } from './SkyPicture';

const EXTRA_LINE = 20;

function describePlace(place: number) {
  const number = formatNumber(place);
  return {
    title: selectOrdinal(place, {
      one: `Your ${number}st constellation`,
      two: `Your ${number}nd constellation`,
      few: `Your ${number}rd constellation`,
      other: `Your ${number}th constellation`,
    }),
    caption: selectOrdinal(place, {
      one: `My ${number}st constellation, lit on foot`,
      two: `My ${number}nd constellation, lit on foot`,
      few: `My ${number}rd constellation, lit on foot`,
      other: `My ${number}th constellation, lit on foot`,
    }),
  };
}

interface ConstellationCelebrationProps {
  number: number;
}

export function ConstellationCelebration({ number }: ConstellationCelebrationProps) {
  const { show, skip } = useConstellationCelebration(number);
  const { constellation, story, others, outlook, pictureDates, xp, staging } = show;
  const { title, caption } = describePlace(number);
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const fit = useSizeForHeight();
  const room = height - top - bottom - fit(346, 488) - (others ? EXTRA_LINE : 0);
  const line = { centred: true, style: { fontSize: fit(14, 16) } };
  const picture = (
    <SkyPicture name={constellation.name} caption={caption} xp={xp} landHeight={98}>
      <FinishedChart
        {...show}
        {...AT_REST}
        dates={pictureDates}
        width={PICTURE_WIDTH}
        height={226}
      />
    </SkyPicture>
  );

  return (
    <NightFrame
      subject={`constellation-${number}`}
      ground={useGroundAt(xp).dark}
      picture={picture}
      onSkip={skip}
    >
      <SkyHeading title={title} name={constellation.name} testID="celebration-constellation" />
      <View style={styles.sky}>
        <FinishedChart {...show} width={width} height={clamp(room, 200, 480)} />
      </View>
      <Reveal
        isShown={staging.hasArrived}
        duration={staging.isInstant ? 0 : 500}
        style={styles.words}
      >
        <AppText {...line}>{story}</AppText>
        {others && <AppText {...line}>{others}</AppText>}
        <AppText {...line} variant="strong">
          {outlook}
        </AppText>
      </Reveal>
      {staging.hasArrived && !staging.isInstant && <ShootingStar />}
      <NewGround {...show} from={xp - 1} to={xp} heights={[78, 156]} />
    </NightFrame>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, justifyContent: 'center' },
  words: { gap: 2, paddingHorizontal: GUTTER / 2, paddingBottom: 8 },
});
