import { DAY, HOUR, MINUTE } from '@/game/time/calendar';

import { dateAt, dateOf, datesSpanning, hourAt, wallAt } from './time';

const LONGEST_TIMED_LUMP = 15 * MINUTE;

const dateOfHour = (hour) => Math.floor(hour / 24);

/** A lump lies between its readings, by the clock of either. */
export function datesOfLump({ from, to, zones }) {
  const instants = [
    from.shown,
    to.shown,
    to.shown - (to.at - from.at),
    from.shown + (to.at - from.at),
  ];
  return datesSpanning(...zones.flatMap((zone) => instants.map((at) => dateAt(at, zone))));
}

/** The allowance by which a lump's minute may count again when another source tells of it. */
function repeatOf(minute, { from, fromAtLatest, to, looks, news }, dates) {
  const isTakenForTimed = to.at - fromAtLatest.at <= LONGEST_TIMED_LUMP;
  if (news.has(minute) && (dates.length > 1 || isTakenForTimed)) return 'toldAfterLump';
  const isOtherClock = ({ at, shown }) => shown - at !== from.shown - from.at;
  const isFiledOutside = minute.shown < fromAtLatest.shown || minute.shown >= to.shown;
  const isAstray = isOtherClock(minute) && isFiledOutside;
  return (isAstray || looks.some(isOtherClock)) && 'lumpBetweenClocks';
}

const mayBeBoosted = ({ from, to }, { boosts }) =>
  boosts.some(
    (boost) =>
      (from.shown < boost.to && boost.from <= to.shown) ||
      (from.at + boost.error < boost.to && boost.from <= to.at + boost.error),
  );

/** How many edges of an hour, a boost or a zone lie at the ends of a minute. */
function edgesAt({ shown }, zones, { boosts, stretches }) {
  const isEdge = (instant) =>
    zones.some((zone) => wallAt(instant, zone) % HOUR === 0) ||
    boosts.some(({ from, to }) => instant === from || instant === to) ||
    (zones.length > 1 && stretches.some(({ first }) => first.shown === instant));
  return [shown, shown + MINUTE].filter(isEdge).length;
}

const placeOf = (instants, zones) => {
  const hours = zones.flatMap((zone) => instants.map((instant) => hourAt(instant, zone)));
  return { hours, dates: hours.map(dateOfHour) };
};

/** Whether a point crosses an edge, and a lump or another source has steps near it that its own lacks. */
function mayBeDrawnOver(point, lacked, zones, facts) {
  const crosses =
    zones.some((zone) => hourAt(point.from, zone) !== hourAt(point.to - 1, zone)) ||
    facts.boosts.some(({ from, to }) => [from, to].some((at) => point.from < at && at < point.to));
  if (!crosses) return false;
  // After a flight west, one hour of the clock can be lived again a day later.
  const reach = facts.hasOneZone ? HOUR : DAY + 2 * HOUR;
  const isNear = ({ shown }) => point.from - reach < shown && shown < point.to + reach;
  const isGuessedNear = ({ from, to }) =>
    from.shown - reach < point.to && point.from < to.shown + reach;
  return (
    lacked.some(isNear) || facts.filedUnboosted.some(isNear) || facts.lumps.some(isGuessedNear)
  );
}

function claimOf(facts, { source, lacked, datesByLump, estimated }, minute, telling) {
  const { doubt, isBoosted, isBoostCut, lump, point, install } = telling;
  const lumpDates = datesByLump.get(lump);
  const zones = facts.zonesAround(minute);
  const byFlight = zones.includes(minute.zone) ? 'hourOfFlight' : 'unseenZone';
  const otherZone = facts.isRelived({ from: minute.shown, to: minute.shown + 1 })
    ? 'loggedZone'
    : byFlight;
  const truePlace = placeOf([minute.shown], [minute.zone]);
  const seenPlace = placeOf([minute.shown], zones);
  const drawnPlace =
    point &&
    mayBeDrawnOver(point, lacked, zones, facts) &&
    placeOf([point.from, point.to - 1], zones);
  const earliest = Math.min(...(lump?.looks ?? [minute]).map(({ shown }) => shown));
  const putRightOn = facts.falls.flatMap(({ start, back, readBack = back }) =>
    back && earliest < start ? [back, readBack].map(dateOf) : [],
  );
  // No phone holds both times at once, if they are a week apart or in two installs.
  const error = Math.abs(minute.shown - minute.at);
  const isOfFlight = zones.length > 1 && install !== facts.firstLook.at;
  const mayCollide = error >= 7 * DAY || isOfFlight || (error > 0 && facts.hasRestored);
  // What is drawn into another walk's hour adds nothing, so a lump takes it for new.
  const isInALump = drawnPlace && facts.tellingsOf(minute).some((other) => other.lump);
  const isGatheredInVain = putRightOn.length > 0 && minute.shown >= facts.start;
  const isFiledTwice = new Set(seenPlace.dates).size > 1 && facts.filedTwice.includes(minute);
  const repeat = lump && facts.tellingsOf(minute).length > 1 && repeatOf(minute, lump, lumpDates);
  const edges = point && source !== 'watch' ? edgesAt(minute, zones, facts) : 0;

  return (allows) => {
    const isGuessed = lump && allows.lumpIsGuessed;
    const isApart = mayCollide && allows.hourLivedTwice;
    const isDrawn = drawnPlace && allows.pointDrawnOverEdge;
    const place = isDrawn ? drawnPlace : allows[otherZone] ? seenPlace : truePlace;
    const dates = isGuessed ? lumpDates : place.dates;
    return {
      minute,
      source: isApart ? `${source}, ${error} out, ${install}` : source,
      isSure: !allows[doubt],
      isTimed: !lump,
      hours: lump || isApart || place.dates.some((date) => estimated.has(date)) ? [] : place.hours,
      dates: allows.datedBeforeStart ? dates.concat(putRightOn) : dates,
      isBoosted: isBoosted && !isGuessed && !isDrawn && !(isBoostCut && allows.boostCutByClock),
      mayBeBoosted: mayBeBoosted(isGuessed ? lump : { from: minute, to: minute }, facts),
      mayRepeat: allows[repeat] || (isDrawn && isInALump),
      mayBeOnTwoDates:
        (allows.twoCalendars && isFiledTwice) || (allows.movedThenRestored && isGatheredInVain),
      rounding: allows.rounding ? edges : 0,
    };
  };
}

/**
 * One claim for each minute that each source told of: where its steps may be, and whether they must
 * be counted. Both depend on the allowances, so this gives a function of those.
 */
export function claimsOf(facts) {
  const datesByLump = new Map(facts.lumps.map((lump) => [lump, datesOfLump(lump)]));
  const estimated = new Set([...datesByLump.values()].flat());
  const claims = [];
  facts.told.forEach((minutes, source) => {
    const teller = { source, lacked: facts.lackedBy(source), datesByLump, estimated };
    minutes.forEach((telling, minute) => claims.push(claimOf(facts, teller, minute, telling)));
  });
  return (allows) => claims.map((claim) => claim(allows));
}
