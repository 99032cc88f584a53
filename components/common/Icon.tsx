import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/hooks/common/useTheme';

import type { Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'flame' | 'gold';
}

/** Always decorative: the text or button beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps) {
  return <Ionicons name={name} size={size} color={useTheme()[tone]} aria-hidden />;
}
