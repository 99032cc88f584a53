import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { TOP_LEVEL } from '@/config/ranks';

import { useEngine } from '../common/useEngine';
import { useSizeForHeight } from '../common/useSizeForHeight';

const LIST_TOP = 6;

/** A rank's row by its level, or the stage and the night sky below the ranks. */
type ListPart = number | 'pastTheTop';

/** Levels opens where the walker is: just above the current rank, or on the stage once a star is lit. */
export function useOpeningPlace() {
  const { store } = useEngine();
  const fit = useSizeForHeight();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [opensOn] = useState<ListPart | false>(() => {
    const { level, stars } = store.getState().game;
    const topRow = level === TOP_LEVEL ? level : level - fit(0, 2);
    return stars > 0 ? 'pastTheTop' : topRow > 1 && topRow;
  });

  function noteLayout(part: ListPart, { nativeEvent }: LayoutChangeEvent) {
    if (part !== opensOn || hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y + LIST_TOP, animated: false });
  }

  // That part is drawn after the first frame, and the list must already be long enough to scroll.
  return { scrollRef, noteLayout, roomPastTheTop: opensOn === 'pastTheTop' ? fit(400, 640) : 340 };
}
