import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { WEEK } from '@/game/stats/periods';
import { TOUCH } from '@/styles/theme';

// On a small phone, seven columns that a thumb can hit reach into the page's margins.
const style = { alignSelf: 'center', width: '100%', minWidth: WEEK * TOUCH } as const;

/** The props of a view with a column for each weekday, and the room for text in one. */
export function useWeekGrid() {
  const [width, setWidth] = useState(style.minWidth);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setWidth(nativeEvent.layout.width || width);
  return { grid: { style, onLayout }, textWidth: width / WEEK - 4 };
}
