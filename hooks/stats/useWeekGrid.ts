import { WEEK } from '@/game/stats/periods';
import { TOUCH } from '@/styles/theme';

import { useMeasure } from '../common/useMeasure';

// On a small phone, seven columns that a thumb can hit reach into the page's margins.
const style = { alignSelf: 'center', width: '100%', minWidth: WEEK * TOUCH } as const;

/** The props of a view with a column for each weekday, and the room for text in one. */
export function useWeekGrid() {
  const [size, onLayout] = useMeasure();
  return { grid: { style, onLayout }, textWidth: (size?.width ?? style.minWidth) / WEEK - 4 };
}
