import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';
import { CLOUDS, STARS } from '@/styles/landscapes';

/** Clouds in the light theme, and stars in the dark. */
export function Weather() {
  const { scheme, paper } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 560"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Path
        d={scheme === 'dark' ? STARS : CLOUDS}
        fill={paper}
        opacity={scheme === 'dark' ? 0.4 : 0.6}
      />
    </Svg>
  );
}
