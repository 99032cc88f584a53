import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { isMirrored } from '@/utils/isMirrored';

import type { Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_ALONG_A_ROW = /-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'flame' | 'gold';
}

/** Always decorative: the text or button beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps) {
  const style = POINTS_ALONG_A_ROW.test(name) && isMirrored() && styles.mirrored;
  return <Ionicons name={name} size={size} color={useTheme()[tone]} style={style} aria-hidden />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
