import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RankScene } from '@/components/scene/RankScene';
import { Stone } from '@/components/stones/Stone';
import type { Rank } from '@/config/ranks';

import { PICTURE_WIDTH } from './ShareCard';

interface RankPictureProps {
  rank: Rank;
  walked: string;
}

export function RankPicture({ rank: { level, rankName }, walked }: RankPictureProps) {
  return (
    <>
      <View style={styles.words}>
        <View style={styles.level}>
          <Stone level={level} size={60} />
          <AppText allowFontScaling={false} variant="bigFigure">
            Level {level}
          </AppText>
        </View>
        <AppText allowFontScaling={false} variant="display">
          {rankName}
        </AppText>
        <AppText allowFontScaling={false} variant="section">
          {walked}
        </AppText>
      </View>
      <RankScene level={level} width={PICTURE_WIDTH} height={200} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'center', gap: 2, paddingTop: 8 },
  level: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
