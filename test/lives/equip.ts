import { MINUTE } from '@/game/time/calendar';

import { plugIn } from '../fakes/nativeModules';
import { TestPhone } from '../support/TestPhone';

/** Joins minutes into walks. Past ones lie where the clock filed them, as FakeSensors keeps them. */
function walksOf(minutes) {
  const walks = [];
  for (const { at, shown, steps } of minutes) {
    const from = at < Date.now() ? shown : at;
    const last = walks.at(-1);
    if (last?.to === from && last.pace === steps)
      Object.assign(last, { to: from + MINUTE, steps: last.steps + steps });
    else walks.push({ from, to: from + MINUTE, steps, pace: steps, drift: at - from });
  }
  return walks;
}

const recordsOf = (minutes) => new Set(minutes.map(({ record }) => record));

/** One of the script's phones, with all that its sensors and its Health will ever hold. */
export function equip({ phones, minutes }, index, zone) {
  const { kind, lag, pointGrid, writesToHealthConnect } = phones[index];
  const phone = new TestPhone(kind, Date.now(), zone);
  const { sensors, health } = plugIn(phone);
  const carriedBy = (carrier) => minutes.filter((minute) => minute.phones.includes(carrier));
  Object.assign(sensors, { lag, pointGrid, walks: walksOf(carriedBy(index)) });

  health.holdsPhoneSteps ||= writesToHealthConnect;
  for (const { steps, from, to, leavesWatchAt } of recordsOf(minutes))
    if (leavesWatchAt < Infinity)
      health.add('watch', steps, from, to, { arrivesAt: leavesWatchAt });

  // iCloud brings an earlier iPhone's steps to a later one.
  const synced = [...phones.keys()].filter(
    (other) => other < index && kind === 'ios' && phones[other].kind === 'ios',
  );
  for (const other of synced)
    for (const { steps, from, to, endedAt } of recordsOf(carriedBy(other)))
      health.add(`phone ${other}`, steps, from, to, { arrivesAt: endedAt });
  return Object.assign(phone, { index, synced });
}
