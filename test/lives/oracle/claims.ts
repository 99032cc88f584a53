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
function repeatOf(minute, { fromAtLatest, to, looks }, dates, isRetold) {
  const isTakenForTimed = to.at - fromAtLatest.at <= LONGEST_TIMED_LUMP;
  if (isRetold && (dates.length > 1 || isTakenForTimed || minute.shown >= to.shown))
    return 'toldAfterLump';
  const isItsClock = ({ at, shown }) => shown - at === minute.shown - minute.at;
  return !looks.some(isItsClock) && 'lumpUnderUnseenClock';
}

const mayBeBoosted = ({ from, to }, { boosts }) =>
  boosts.some(
    (boost) =>
      (Math.min(from.shown, to.shown - (to.at - from.at)) < boost.to && boost.from <= to.shown) ||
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

/** All of a point's time, if it crosses an edge and another source has steps near it that its own lacks. */
function placeIfDrawn(point, minute, ownZones, lacked, facts) {
  const isInside = (instant) => point.from < instant && instant < point.to;
  const crosses =
    ownZones.some((zone) => hourAt(point.from, zone) !== hourAt(point.to - 1, zone)) ||
    facts.boosts.some(({ from, to }) => [from, to].some(isInside)) ||
    (facts.zones.length > 1 &&
      facts.stretches.some(
        ({ first, next }) => first.zone !== next.zone && [first.shown, next.shown].some(isInside),
      ));
  if (!crosses) return null;
  // After a flight west, one hour of the clock can be lived again a day later.
  const reach = (facts.zones.length === 1 ? 0 : DAY) + 3 * HOUR;
  const isNear = ({ shown }) => point.from - reach < shown && shown < point.to + reach;
  const isGuessedNear = ({ from, to }) =>
    from.shown - reach < point.to && point.from < to.shown + reach + DAY;
  const isDrawn =
    lacked.some(isNear) || facts.filedUnboosted.some(isNear) || facts.lumps.some(isGuessedNear);
  return isDrawn ? placeOf([point.from, point.to - 1], facts.zonesAround(minute, point)) : null;
}

function claimOf(facts, { source, lacked, datesByLump, estimated, retold }, minute, telling) {
  const { doubt, boost, lump, point, isLimited, toldAt, install } = telling;
  // Once a fall has ended a boost, only a second one over the same hour can cost it what it earned.
  const isBoostCut =
    telling.isBoostCut ||
    (boost &&
      facts.boosts.some(
        ({ from, error }) => error !== boost.error && Math.abs(from - minute.shown) < 2 * HOUR,
      ));
  const lumpDates = datesByLump.get(lump);
  const zones = facts.zonesAround(minute);
  const byFlight = zones.includes(minute.zone) ? 'hourOfFlight' : 'unseenZone';
  const isRelived = facts.isRelived({ from: minute.shown, to: minute.shown + 1 });
  const otherZone = isRelived ? 'loggedZone' : byFlight;
  const truePlace = placeOf([minute.shown], [minute.zone]);
  const seenPlace = placeOf([minute.shown], zones);
  const drawnPlace = point && placeIfDrawn(point, minute, zones, lacked, facts);
  const earliest = Math.min(...(lump?.looks ?? [minute]).map(({ shown }) => shown));
  const putRightOn = facts.falls.flatMap(({ start, back, readBack = back }) =>
    back && earliest < start ? [back, readBack].map(dateOf) : [],
  );
  // No reading has both times if they are a week apart, in two installs or recordings, or one is ahead.
  const error = Math.abs(minute.shown - minute.at);
  const isOfFlight = zones.length > 1 && install !== facts.firstLook.at;
  const mayCollide =
    error >= 7 * DAY ||
    (error > 0 && error < HOUR) ||
    isOfFlight ||
    ((error > 0 || isRelived) && (facts.hasRestored || facts.hasLostPoints));
  // What is drawn into another walk's hour adds nothing, so a lump takes it for new.
  const isInALump = drawnPlace && facts.tellingsOf(minute).some((other) => other.lump);
  const isToldTwice = lump && facts.tellingsOf(minute).length > 1;
  const repeat =
    isToldTwice && repeatOf(minute, lump, [...lumpDates, ...putRightOn], retold.includes(lump));
  // A guess that another source's total takes the place of is spread again with the next lump.
  const guesses =
    lump &&
    facts.lumps.filter(
      (each) =>
        each === lump || (facts.told.size > 1 && datesByLump.get(each).includes(dateOf(lump.to))),
    );
  const edges = point && source !== 'watch' ? edgesAt(minute, zones, facts) : 0;

  return (allows) => {
    const isGuessed = lump && allows.lumpIsGuessed;
    const isApart = mayCollide && allows.hourLivedTwice;
    const isDrawn = drawnPlace && allows.pointDrawnOverEdge;
    const place = isDrawn ? drawnPlace : allows[otherZone] ? seenPlace : truePlace;
    const dates = isGuessed ? lumpDates.concat(isToldTwice ? place.dates : []) : place.dates;
    const isByTotal = place.dates.some((date) => estimated.has(date));
    // A limit or a clock can make each reading give the total of another part of the day or hour.
    const isInParts = (isByTotal || facts.hasRestored) && (isLimited || error > 0);
    // A total that already holds one backup's steps cannot be told apart for a second backup.
    const isOwnTotal = isByTotal && facts.hasRestoredTwice;
    const parts = [
      isInParts && toldAt,
      isOwnTotal && install,
      isApart && `${error} out, ${install}`,
    ].filter(Boolean);
    return {
      minute,
      source: [source, ...parts].join(),
      isSure: !allows[doubt],
      isTimed: !lump,
      hours: lump || isApart || isByTotal ? [] : place.hours,
      dates: allows.datedBeforeStart ? dates.concat(putRightOn) : dates,
      isBoosted: !!boost && !isGuessed && !isDrawn && !(isBoostCut && allows.boostCutByClock),
      mayBeBoosted: (isGuessed ? guesses : [{ from: minute, to: minute }]).some((time) =>
        mayBeBoosted(time, facts),
      ),
      mayRepeat: allows[repeat] || (isDrawn && isInALump),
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
  const retold = facts.lumps.filter(({ news }) =>
    news.some((minute) => facts.tellingsOf(minute).length > 1),
  );
  const claims = [];
  facts.told.forEach((minutes, source) => {
    const teller = { source, lacked: facts.lackedBy(source), datesByLump, estimated, retold };
    minutes.forEach((telling, minute) => claims.push(claimOf(facts, teller, minute, telling)));
  });
  return (allows) => claims.map((claim) => claim(allows));
}
