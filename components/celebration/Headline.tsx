import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { GUTTER } from '@/styles/theme';

import { fitHeadline } from './headlineFit';

interface HeadlineProps extends AppTextProps {
  /** In the display face, where there is room. */
  size: number;
  /** The screen's, less its gutters, when left out. */
  width?: number;
  children: string;
}

/** A name on one line, in any language. */
export function Headline({ size, width, children, style, ...rest }: HeadlineProps) {
  const screen = useSafeAreaFrame().width - 2 * GUTTER;
  const fontSize = fitHeadline(children, size, width ?? screen);
  return (
    <AppText
      variant="display"
      centred
      maxFontSizeMultiplier={1.3}
      {...rest}
      style={[style, { fontSize }]}
    >
      {children}
    </AppText>
  );
}
