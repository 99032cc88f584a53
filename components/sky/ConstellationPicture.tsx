import { StyleSheet, View } from 'react-native';

import { PICTURE_WIDTH } from '@/components/celebration/ShareCard';
import { AppText } from '@/components/common/AppText';
import { NightCairn } from '@/components/scene/NightCairn';
import type { ConstellationDescription } from '@/hooks/sky/useConstellationCelebration';
import { STARLIGHT } from '@/styles/nightSky';

import { FinishedChart } from './FinishedChart';

const AT_REST = { hasArrived: true, isInstant: true };

interface ConstellationPictureProps {
  description: ConstellationDescription;
}

export function ConstellationPicture({ description }: ConstellationPictureProps) {
  const { constellation, place, pictureDates } = description;
  const text = { centred: true, allowFontScaling: false };
  return (
    <>
      <View>
        <AppText {...text} variant="display" style={styles.name}>
          {constellation.name}
        </AppText>
        <AppText {...text} variant="label">
          My {place}, lit on foot
        </AppText>
      </View>
      <FinishedChart
        constellation={constellation}
        dates={pictureDates}
        staging={AT_REST}
        width={PICTURE_WIDTH}
        height={250}
      />
      <NightCairn width={PICTURE_WIDTH} height={70} />
    </>
  );
}

const styles = StyleSheet.create({
  name: { color: STARLIGHT, fontSize: 44, lineHeight: 46 },
});
