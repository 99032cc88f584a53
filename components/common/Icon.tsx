import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';

import glyphs from '@/assets/fonts/Ionicons-Subset.json';
import { useTheme } from '@/hooks/common/useTheme';
import { FONTS } from '@/styles/typography';
import { isMirrored } from '@/utils/isMirrored';
import { succeeds } from '@/utils/result';

import type { Tone } from './AppText';

/** For another of Ionicons, add its name to dev/art/icons.txt and run `npm run art`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(glyphs, 'ionicons', FONTS.ionicons);
// An icon that is mounted before its font is there has to be drawn twice.
void succeeds(Ionicons.loadFont());

const POINTS_ALONG_A_ROW = /-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'flame' | 'gold';
}

/** Always decorative: the text or button beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps) {
  const style = POINTS_ALONG_A_ROW.test(name) && isMirrored() && styles.mirrored;
  const color = useTheme()[tone];
  // The icon set draws nothing until its font has loaded, so the box holds its place.
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }, style]}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
