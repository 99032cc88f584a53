import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/celebration/Headline';
import { PICTURE_HEADLINE, PICTURE_WIDTH } from '@/components/celebration/ShareCard';
import { AppText } from '@/components/common/AppText';
import { TrailScene } from '@/components/scene/TrailScene';
import { useSeason } from '@/hooks/scene/useScene';
import { STARLIGHT } from '@/styles/nightSky';

interface SkyPictureProps {
  name: string;
  caption: string;
  /** Of the place on the trail. */
  xp: number;
  landHeight: number;
  /** The chart. */
  children: ReactNode;
}

export function SkyPicture({ name, caption, xp, landHeight, children }: SkyPictureProps) {
  return (
    <>
      <View>
        <Headline {...PICTURE_HEADLINE} size={44} style={styles.name}>
          {name}
        </Headline>
        <AppText centred allowFontScaling={false} variant="label">
          {caption}
        </AppText>
      </View>
      {children}
      <TrailScene xp={xp} season={useSeason()} width={PICTURE_WIDTH} height={landHeight} />
    </>
  );
}

const styles = StyleSheet.create({
  name: { color: STARLIGHT, lineHeight: 46 },
});
