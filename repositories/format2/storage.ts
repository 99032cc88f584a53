import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '@/config/settings';
import { stepsOf } from '@/game/counting/points';
import { daysOf, pastDaysOf } from '@/game/days/pastDays';
import { datesOf } from '@/game/duels/duel';
import { holdsDate } from '@/game/time/calendar';
import type { Day } from '@/types/day';
import type { Walker } from '@/types/walker';

import { ledgerSchema, migrateLedger } from './ledger';
import { gapSchema } from './shared';
import { soundFields } from '../collection';
import { decodeUnchanged } from '../collections';
import { salvagePastDays } from '../days';
import type { Envelope } from '../envelope';
import { JOURNAL } from '../journal';
import { looseDay } from '../looseDay';
import { soundRows } from '../rows';
import { visitSchema } from '../today';

/** Its rows read as today's do, but the flag for Health marked a day that travel or a clock disrupted. */
const migrateDay = (day: Day): Day => ({
  ...day,
  hasHealthSteps: false,
  excuse: day.hasHealthSteps || day.isEstimated ? 'earlierRelease' : null,
});

const oldDay = v.pipe(looseDay, v.transform(migrateDay));

const todayEntries = {
  today: oldDay,
  laterDays: v.array(oldDay),
  lastVisit: visitSchema,
  ledger: ledgerSchema,
};

const earlierEntries = {
  earlier: v.object({
    answer: v.nullable(v.picklist(['accepted', 'declined'])),
    days: v.array(looseDay),
  }),
};

/** Of the steps that it kept from before onboarding, only what a duel took in is kept. */
function migrateEarlierSteps(parts: Partial<Walker>, diary: unknown): Partial<Walker> {
  const { earlier } = soundFields(earlierEntries, diary).fields;
  if (!earlier) return {};
  const firstDate = parts.pastDays?.[0]?.totals().firstDate ?? parts.today?.date;
  const uncounted = earlier.days.filter(
    ({ date }) => earlier.answer !== 'accepted' || date !== firstDate,
  );
  return {
    ...(parts.progress && { progress: { ...parts.progress, earlierStepsAnswer: earlier.answer } }),
    duels: (parts.duels ?? []).map((duel) => {
      const taken = uncounted.filter(({ date }) => holdsDate(datesOf(duel), date));
      return duel.earlierSteps > 0 ? { ...duel, earlierSteps: stepsOf(taken) } : duel;
    }),
  };
}

/** Opens the values of format 2 as parts of today's walker, with the names of the damaged ones. */
export function decodeFormat2(values: ReadonlyMap<string, Envelope>) {
  const { parts } = decodeUnchanged(values);
  const days = daysOf(salvagePastDays(values, parts.profile ?? DEFAULT_SETTINGS)).map(migrateDay);
  const open = values.get('today');
  const { ledger, laterDays = [], ...rest } = soundFields(todayEntries, open?.data).fields;
  Object.assign(parts, rest, { pastDays: pastDaysOf(days), laterDays: pastDaysOf(laterDays) });
  Object.assign(parts, migrateEarlierSteps(parts, values.get('diary')?.data));

  if (ledger && parts.today && open?.isIntact) {
    const gaps = soundRows(gapSchema, values.get('gaps')?.data, values.get('gaps')?.text ?? '');
    const start = parts.profile ? Date.parse(parts.profile.createdAt) : ledger.countingSince;
    Object.assign(
      parts,
      migrateLedger(ledger, {
        days: [...days, parts.today, ...laterDays],
        today: parts.today,
        start,
        gaps: gaps.rows,
      }),
    );
  }
  const isDamaged = (name: string) => name !== JOURNAL && !values.get(name)?.isIntact;
  return { parts, damaged: [...values.keys()].filter(isDamaged) };
}
