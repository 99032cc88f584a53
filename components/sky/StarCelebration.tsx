import { selectOrdinal } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { NewGround } from '@/components/celebration/NewGround';
import { NightFrame } from '@/components/celebration/NightFrame';
import { PICTURE_WIDTH } from '@/components/celebration/ShareCard';
import { AppText } from '@/components/common/AppText';
import { Reveal } from '@/components/common/Reveal';
import { xpOfStar } from '@/game/climb/levels';
import { useGroundAt } from '@/hooks/celebration/useGroundAt';
import { AT_REST } from '@/hooks/celebration/useShow';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useStarCelebration } from '@/hooks/sky/useStarCelebration';
import { GUTTER } from '@/styles/theme';
import { formatNumber } from '@/utils/format';

import { NewStarChart } from './NewStarChart';
import { SkyHeading } from './SkyHeading';
import { SkyPicture } from './SkyPicture';

interface StarCelebrationProps {
  star: number;
}

/** A star lights, while the figure walks into the next land. */
export function StarCelebration({ star }: StarCelebrationProps) {
  const { show, skip } = useStarCelebration(star);
  const { title, name, sky, staging, buildUpMs } = show;
  const { width } = useSafeAreaFrame();
  const fit = useSizeForHeight();
  const xp = xpOfStar(star);
  const number = formatNumber(star);
  const caption = selectOrdinal(star, {
    one: `My ${number}st star, lit on foot`,
    two: `My ${number}nd star, lit on foot`,
    few: `My ${number}rd star, lit on foot`,
    other: `My ${number}th star, lit on foot`,
  });
  const picture = (
    <SkyPicture name={name} caption={caption} xp={xp} landHeight={144}>
      <NewStarChart {...show} {...AT_REST} width={PICTURE_WIDTH} height={180} />
    </SkyPicture>
  );

  return (
    <NightFrame
      subject={`star-${star}`}
      ground={useGroundAt(xp).dark}
      picture={picture}
      onSkip={skip}
    >
      <SkyHeading title={title} name={name} testID="celebration-star" />
      <View style={styles.sky}>
        <NewStarChart {...show} width={width} height={fit(200, 312)} />
        <Reveal isShown={staging.hasArrived} duration={buildUpMs / 3} style={styles.words}>
          <AppText variant="strong" centred style={{ fontSize: fit(14, 16) }}>
            {sky}
          </AppText>
        </Reveal>
      </View>
      <NewGround {...show} from={xp - 1} to={xp} />
    </NightFrame>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, justifyContent: 'center' },
  words: { paddingHorizontal: GUTTER / 2, paddingBottom: 4 },
});
