import type { LottieViewProps } from 'lottie-react-native';
import { Suspense, lazy } from 'react';

// The browser's player is a large WebAssembly file, so it loads with the first burst.
const LottieView = lazy(() => import('./bundledWebPlayer'));

export function LottiePlayer(props: LottieViewProps) {
  return (
    <Suspense>
      <LottieView {...props} webStyle={{ width: '100%', height: '100%' }} />
    </Suspense>
  );
}
