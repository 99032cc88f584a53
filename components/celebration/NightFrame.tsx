import { StatusBar } from 'expo-status-bar';

import { StarField } from '@/components/scene/StarField';
import { NIGHT } from '@/styles/skies';
import { DARK } from '@/styles/theme';
import { ThemeContext } from '@/styles/themeContext';

import { CelebrationFrame, type CelebrationFrameProps } from './CelebrationFrame';

interface NightFrameProps extends Omit<CelebrationFrameProps, 'backdrop'> {
  /** The summit's when left out. */
  ground?: string;
}

/** A celebration under the night sky, which is dark in both themes. */
export function NightFrame({
  ground = NIGHT.ground,
  picture,
  children,
  ...frame
}: NightFrameProps) {
  return (
    <ThemeContext value={DARK}>
      <StatusBar style="light" />
      <CelebrationFrame
        {...frame}
        backdrop={{ sky: NIGHT.sky, ground }}
        picture={
          <>
            <StarField />
            {picture}
          </>
        }
      >
        <StarField />
        {children}
      </CelebrationFrame>
    </ThemeContext>
  );
}
