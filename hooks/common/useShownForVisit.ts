import { useState } from 'react';

import { useAppState } from './useEngine';

/** True from when something is first due until the walker leaves the app, or it is hidden. */
export function useShownForVisit(isDue: boolean) {
  const [isShown, setIsShown] = useState(false);
  const shouldShow = useAppState(({ inForeground }) => inForeground && (isShown || isDue));
  if (shouldShow !== isShown) setIsShown(shouldShow);
  return [isShown, () => setIsShown(false)] as const;
}
