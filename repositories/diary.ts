import * as v from 'valibot';

import { isRealDate } from '@/game/time/calendar';
import { DIARY_SOURCES, type Diary } from '@/types/diary';

import { soundFields, type Collection } from './collection';
import { looseDay, packLooseDay } from './looseDay';
import { count, instant } from './schemas';

const fitsItsMonth = ([month, steps]: [string, number[]]) =>
  isRealDate(`${month}-${String(steps.length).padStart(2, '0')}`);

const months = v.pipe(
  v.record(v.string(), v.array(count)),
  v.check((byMonth) => Object.entries(byMonth).every(fitsItsMonth)),
);

export const diarySchema = v.object({
  batches: v.array(v.object({ source: v.picklist(DIARY_SOURCES), addedAt: instant, months })),
  removedAt: instant,
});

const earlier = v.object({
  answer: v.nullable(v.picklist(['accepted', 'declined'])),
  days: v.array(looseDay),
});

/** All that came before the first day. */
export const diaryCollection: Collection = {
  name: 'diary',
  holds: ['diary', 'earlier'],
  encode: (walker) => ({
    diary: walker.diary,
    earlier: { ...walker.earlier, days: walker.earlier.days.map(packLooseDay) },
  }),
  decode(data, _text, isIntact) {
    // Years of imported days are not checked one by one at each launch.
    const diary = isIntact ? v.custom<Diary>(Boolean) : diarySchema;
    const { fields, damaged } = soundFields({ diary, earlier }, data);
    return { parts: fields, damaged };
  },
};
