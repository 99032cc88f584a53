import { StatusBar } from 'expo-status-bar';

import { StarField } from '@/components/scene/StarField';
import { FixedTheme } from '@/styles/fixedTheme';
import { NIGHT } from '@/styles/skies';
import { DARK } from '@/styles/theme';

import { CelebrationFrame, type CelebrationFrameProps } from './CelebrationFrame';

/** A celebration under the night sky, which is dark in both themes. */
export function NightFrame({
  picture,
  children,
  ...frame
}: Omit<CelebrationFrameProps, 'backdrop'>) {
  return (
    <FixedTheme value={DARK}>
      <StatusBar style="light" />
      <CelebrationFrame
        {...frame}
        backdrop={NIGHT}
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
    </FixedTheme>
  );
}
