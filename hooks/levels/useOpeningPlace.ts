import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useEngine } from '../common/useEngine';
import { useSizeForHeight } from '../common/useSizeForHeight';

const LIST_TOP = 6;

/** Levels opens where the climb is: just above the current rank, or on the atlas once a star is lit. */
export function useOpeningPlace() {
  const { store } = useEngine();
  const fit = useSizeForHeight();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [opensOn] = useState(() => {
    const { level, stars } = store.getState().game;
    const topRow = level - fit(0, 2);
    return stars > 0 ? 'atlas' : topRow > 1 && topRow;
  });

  function scrollHere({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y + LIST_TOP, animated: false });
  }

  // The atlas is drawn after the first frame, and the list must already be long enough to scroll.
  return { scrollRef, opensOn, scrollHere, atlasRoom: opensOn === 'atlas' ? fit(400, 540) : 340 };
}
