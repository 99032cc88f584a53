import type { Drawing, Mark } from '@/styles/scene/drawing';
import { groupBy } from '@/utils/groupBy';

/** One path for each paint, in the order of their first use. White glints go on top of all. */
export const mergeByPaint = (marks: Drawing): Drawing =>
  [...groupBy(marks, ([paint]) => paint)]
    .map(([paint, same]): Mark => [paint, same.map(([, path]) => path).join(''), same[0]?.[2]])
    .sort(([a], [b]) => Number(a === 'white') - Number(b === 'white'));
