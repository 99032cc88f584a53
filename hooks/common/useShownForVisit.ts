import { useState } from 'react';

import { useAppState } from './useEngine';

/** True from when something is first due until the walker leaves the app, or it is hidden. */
export function useShownForVisit(isDue: boolean) {
  const inForeground = useAppState((state) => state.inForeground);
  const [isShown, setIsShown] = useState(false);
  if (isShown ? !inForeground : isDue && inForeground) setIsShown(!isShown);
  return [isShown, () => setIsShown(false)] as const;
}
