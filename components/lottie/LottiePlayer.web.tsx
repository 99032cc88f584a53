import { Suspense, lazy } from 'react';

import type { LottiePlayerProps } from './LottiePlayer';

// The browser's player is a large WebAssembly file, so it loads with the first burst.
const WorkerPlayer = lazy(() => import('./WorkerPlayer'));

export function LottiePlayer(props: LottiePlayerProps) {
  return (
    <Suspense>
      <WorkerPlayer {...props} />
    </Suspense>
  );
}
