import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/celebration/Headline';
import { PICTURE_HEADLINE } from '@/components/celebration/ShareCard';
import { AppText } from '@/components/common/AppText';
import { STARLIGHT } from '@/styles/nightSky';

interface SkyPictureProps {
  name: string;
  caption: string;
  /** The chart, and the ground below it. */
  children: ReactNode;
}

export function SkyPicture({ name, caption, children }: SkyPictureProps) {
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
    </>
  );
}

const styles = StyleSheet.create({
  name: { color: STARLIGHT, lineHeight: 46 },
});
