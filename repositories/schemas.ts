import * as v from 'valibot';

import { LIMITS } from '@/config/settings';
import { readNickname } from '@/game/duels/nickname';
import { isRealDate, offsetAt } from '@/game/time/calendar';

/** The last instant of the year 9999. */
const LAST_INSTANT = 253_402_300_799_999;

export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const instant = v.pipe(count, v.maxValue(LAST_INSTANT));
export const dateKey = v.pipe(v.string(), v.check(isRealDate));

export const hour = v.pipe(count, v.maxValue(23));
export const timeRange = { from: instant, to: instant };

const isZone = (name: string) => !Number.isNaN(offsetAt(0, name));
export const zone = v.pipe(v.string(), v.maxLength(64), v.check(isZone));

export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const nickname = v.pipe(
  v.string(),
  v.transform((text) => {
    const name = readNickname(text);
    return name.ok ? name.value : '';
  }),
  v.nonEmpty(),
);

const isoInstant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  instant,
  v.transform((time) => new Date(time).toISOString()),
);

const within = ({ min, max }: { min: number; max: number }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const daySettings = {
  dailyGoal: v.pipe(within(LIMITS.dailyGoal), v.integer()),
  strideCm: v.pipe(within(LIMITS.strideCm), v.integer()),
  weightKg: within(LIMITS.weightKg),
};

export const profileSchema = v.object({
  id,
  nickname: v.nullable(nickname),
  ...daySettings,
  units: v.picklist(['metric', 'imperial']),
  skin: v.optional(count, 0),
  jacket: v.optional(count, 0),
  remindersOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  createdAt: isoInstant,
});

export const shortList = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.maxLength(100));
