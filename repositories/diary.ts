import * as v from 'valibot';

import { isRealDate } from '@/game/time/calendar';
import { DIARY_SOURCES, type Diary } from '@/types/diary';

import { soundFields, type Collection } from './collection';
import { count, instant } from './schemas';

const fitsItsMonth = ([month, steps]: [string, number[]]) =>
  isRealDate(`${month}-${String(steps.length).padStart(2, '0')}`);

const months = v.pipe(
  v.record(v.string(), v.array(count)),
  v.check((byMonth) => Object.entries(byMonth).every(fitsItsMonth)),
);

export const diarySchema = v.object({
  batches: v.array(v.object({ source: v.picklist(DIARY_SOURCES), addedAt: instant, months })),
  removed: v.optional(v.array(v.object({ addedAt: instant, steps: v.number() }))),
  removedAt: instant,
});

/** All that came before the first day. */
export const diaryCollection: Collection = {
  name: 'diary',
  holds: ['diary'],
  encode: ({ diary }) => ({ diary }),
  decode(data, _text, isIntact) {
    // Years of imported days are not checked one by one at each launch.
    const diary = isIntact ? v.custom<Diary>(Boolean) : diarySchema;
    const { fields, damaged } = soundFields({ diary }, data);
    return { parts: fields, damaged };
  },
};
