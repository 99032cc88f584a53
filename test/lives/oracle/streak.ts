import { HOUR, MINUTE } from '@/game/time/calendar';
import { sum } from '@/utils/numbers';

import { datesOfLump } from './claims';
import { claimsByDate, leastOf, mostOf } from './steps';
import { dateAt, dateOf, datesSpanning, hoursOf, nameOf, offsetAt, without } from './time';

const MOST_PASSED_OVER = 7;
const FASTEST_PACE = 160;
const FAR = 3 * HOUR;

const wakingHours = (date, zone) => hoursOf(date, zone, 6, 22);

/** The waking hours that a date has in all of its zones, and those that it has in any. */
function wakingBounds(date, facts) {
  const ranges = facts.zonesOn(date).map((zone) => wakingHours(date, zone));
  const [starts, ends] = [ranges.map(({ from }) => from), ranges.map(({ to }) => to)];
  return {
    narrowest: { from: Math.max(...starts), to: Math.min(...ends) },
    widest: { from: Math.min(...starts), to: Math.max(...ends) },
  };
}

// Each rule says whether it `must` pass an unmet day over, and by which allowance it `may`.

function unread({ shortfall, facts, waking: { narrowest, widest } }) {
  const couldWalk = (waking, read, start) => {
    const left = without([waking], [{ from: -Infinity, to: start }, ...read]);
    return (sum(left.map(({ from, to }) => to - from)) / MINUTE) * FASTEST_PACE >= shortfall;
  };
  const earliestStart = Math.min(facts.start, ...facts.falls.map(({ to }) => to.shown));
  return {
    must: couldWalk(narrowest, facts.perhapsRead, facts.start),
    may: couldWalk(widest, facts.surelyRead, earliestStart) && 'edgeOfReadTime',
  };
}

function changeOfPhones({ date, facts }) {
  const changes = facts.changes.filter((dates) => dates.includes(date));
  const datesApart = facts.zonesOn(date).length > 1 ? 1 : 0;
  return {
    must: changes.some((dates) => dates.length === 1),
    may: facts.changes.flat().some((each) => Math.abs(each - date) <= datesApart) && 'dayOfChange',
  };
}

function travel({ date, facts }) {
  const flights = facts.stretches.filter(
    ({ first, next }) =>
      Math.abs(offsetAt(next.shown, first.zone) - offsetAt(next.shown, next.zone)) >= FAR &&
      datesSpanning(dateOf(first), dateOf(next)).includes(date),
  );
  // A restore has only the logs' zones, which a wrong clock or a landing in the hour can have changed.
  const mayMisname = ({ first, next }) =>
    facts.isRelived({ from: first.shown, to: next.shown }) ||
    facts.looks.some(({ at, zone }) => zone !== next.zone && next.at < at && at <= next.at + HOUR);
  const mayKeepAnOldZone =
    facts.hasRestored &&
    facts.zones.length > 1 &&
    facts.stretches.some(
      (each) => dateOf(each.first) - 1 <= date && date <= dateOf(each.next) + 1 && mayMisname(each),
    );
  return {
    must: flights.some(
      ({ first, next }) =>
        first.shown - first.at === next.shown - next.at &&
        !(facts.hasRestored && facts.isRelived({ from: first.shown, to: next.shown })),
    ),
    may: (flights.length > 0 || mayKeepAnOldZone) && 'edgeOfWrongClock',
  };
}

function wrongClock({ date, facts }) {
  const isInWeekUpTo = (look) => dateOf(look) - 7 < date && date <= dateOf(look);
  const falls = facts.falls.filter(
    ({ from, to, back, isUndone, isUnclear }) =>
      (isUnclear && dateOf(to) - 7 < date) ||
      (!isUndone && isInWeekUpTo(to)) ||
      (back && datesSpanning(dateAt(from.shown, back.zone), dateOf(back)).includes(date)),
  );
  const mayBeBackedUp = facts.hasRestored && facts.falls.some(({ to }) => isInWeekUpTo(to));
  // A fall cannot mark the days from before the start, which a backup or a lump brings later.
  return {
    must: falls.some(
      ({ start, to, isUnclear }) =>
        !isUnclear &&
        (date === dateOf(to) || facts.zones.every((zone) => date >= dateAt(start, zone))),
    ),
    may: (falls.length > 0 || mayBeBackedUp) && 'edgeOfWrongClock',
  };
}

/** All of a lump that touches a day's waking hours, or an equal share if the day is wholly inside. */
function partsOf({ from, to }, date, waking, zones) {
  if (to <= waking.from || waking.to <= from) return 0;
  const partOf = (first, last) => (first < date && date < last ? 1 / (last - first - 1) : 1);
  return zones.flatMap((one) =>
    zones.map((other) => partOf(dateAt(from, one), dateAt(to - 1, other))),
  );
}

const timed = (claims) => claims.filter(({ isTimed }) => isTimed);

/** What is left of a lump at the least, once it has covered what other sources hold for its dates. */
function restOf(lump, byDate) {
  const others = datesOfLump(lump)
    .flatMap((date) => byDate.get(date)?.may ?? [])
    .filter(({ source }) => source !== lump.source);
  return lump.doubt ? 0 : Math.max(0, sum(lump.news.map(({ steps }) => steps)) - mostOf(others));
}

function estimated({ date, goal, lumps, claims, waking }) {
  let [least, most] = [0, 0];
  for (const lump of lumps) {
    const parts = [lump.from, lump.fromAtLatest]
      .flatMap(({ at, shown }) => [shown, lump.to.shown - (lump.to.at - at)])
      .flatMap((shown) =>
        [waking.narrowest, waking.widest].flatMap((hours) =>
          partsOf({ from: shown, to: lump.to.shown }, date, hours, lump.zones),
        ),
      );
    least += Math.min(...parts) * lump.rest;
    // A lump with hardly any waking time is spread over its night, which then stands for it.
    const isOfOneNight =
      lump.to.at - lump.fromAtLatest.at < 9 * HOUR && datesOfLump(lump).includes(date);
    most += (isOfOneNight ? 1 : Math.max(...parts)) * lump.steps;
  }
  // Another source's steps may have come after the lump, and be inside its share.
  const live = timed(claims.must).filter(({ source }) =>
    lumps.every((lump) => lump.source === source),
  );
  return {
    must: least > 0 && leastOf(live, {}) + least >= goal,
    may: most > 0 && mostOf(timed(claims.may)) + most >= goal && 'shareOfLump',
  };
}

const RULES = [unread, changeOfPhones, travel, wrongClock, estimated];

/** Each finished date, with the streak that stands after it. A date without a record is missed. */
function daysUntil(today, days, goal, waitsFrom = today) {
  let [run, passedOver] = [0, 0];
  const first = Math.min(today, ...days.keys());
  return datesSpanning(first, today)
    .slice(0, -1)
    .map((date) => {
      const { steps = 0, passOver = null } = days.get(date) ?? {};
      const isAtStake = run > 0 && passedOver < MOST_PASSED_OVER;
      passedOver = passOver ? passedOver + 1 : 0;
      if (steps >= goal) run++;
      else if (date < waitsFrom && (!passOver || passedOver > MOST_PASSED_OVER)) run = 0;
      return { date, steps, passOver, run, needsVerdict: isAtStake || days.has(date) };
    });
}

/** Judges each unmet day on the steps that the app holds for it, which `wrongCounts` checks. */
export function doubtfulVerdicts({ days }, facts, claims, goal) {
  const byDate = claimsByDate(claims);
  const lumps = facts.lumps.map((lump) => ({ ...lump, rest: restOf(lump, byDate) }));
  const finished = daysUntil(dateOf(facts.lastLook), days, goal);
  return finished.flatMap(({ date, steps, passOver, needsVerdict }) => {
    if (steps >= goal || !needsVerdict) return [];
    const waking = wakingBounds(date, facts);
    const ofDate = byDate.get(date) ?? { may: [], must: [] };
    const unmet = { date, goal, shortfall: goal - steps, facts, lumps, waking, claims: ofDate };
    const verdicts = RULES.map((rule) => ({ rule: rule.name, ...rule(unmet) }));
    const binding = verdicts.find(({ must }) => must);
    const day = `${nameOf(date)}, with ${steps} steps,`;
    if (binding && !passOver)
      return { problem: `${day} is not passed over, against "${binding.rule}"`, unless: [] };
    if (binding || !passOver) return [];
    const unless = verdicts.flatMap(({ may }) => may || []);
    return { problem: `${day} is passed over as "${passOver}" by no rule`, unless };
  });
}

/** No date from `waitsFrom` on ends a streak yet. */
export function wrongStreaks({ days, streak, lifetime }, today, goal, waitsFrom) {
  const runs = [0, ...daysUntil(today, days, goal, waitsFrom).map(({ run }) => run)];
  const differs = (what, shown, due) => (shown === due ? [] : `${what}: ${shown}, not ${due}`);
  return [
    differs('Streak', streak, runs.at(-1)),
    differs('Longest streak', lifetime.longestStreak, Math.max(...runs)),
  ].flat();
}
