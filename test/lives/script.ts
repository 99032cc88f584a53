import { DAY, HOUR, MINUTE } from '@/game/time/calendar';

import { ACTIVE_DAYS } from './draw';

export const HOME = 'Europe/Berlin';
/** Midnight at home, four days before the clocks go back. */
const EPOCH = Date.parse('2026-10-20T22:00:00Z');
const START = EPOCH + 9 * HOUR;
/** Long enough for a reading that hangs to be given up. */
const PAUSE = 2 * MINUTE;
/** These wait until a wrong clock has been put right. */
const NEEDS_RIGHT_CLOCK = ['land', 'install', 'backUp', 'restore'];

const inOrder = (list) => list.filter(Boolean).sort((a, b) => a.at - b.at);

const flightEvents = (at, zone, { wakesBeforeLanding, opensAfterLanding }) => [
  wakesBeforeLanding !== null && { type: 'wake', at: at - wakesBeforeLanding },
  { type: 'land', at, zone },
  opensAfterLanding !== null && { type: 'open', at: at + opensAfterLanding },
];

const tripEvents = ({ at, zone, out, length, back }) => [
  ...flightEvents(at, zone, out),
  ...(back ? flightEvents(at + length, HOME, back) : []),
];

const settingEvents = (at, error, opens) => [
  opens.before && { type: 'open', at },
  { type: 'setClock', at, error },
  opens.after && { type: 'open', at },
];

const clockEvents = ({ at, error, length, whenSet, whenPutRight }) => [
  ...settingEvents(Math.max(at, START), error, whenSet),
  ...settingEvents(Math.max(at, START) + length, 0, whenPutRight),
];

/** Gives each move its instants and its phones. One is over before the next begins. */
function scheduleMoves(moves) {
  let [free, phone] = [START, 0];
  return inOrder(moves).map((move) => {
    const at = Math.max(move.at, free);
    const age =
      move.newPhone && move.begins !== 'restoring' ? move.backupAge : Math.abs(move.backupAge);
    const backedUpAt = Math.max(at - age, free);
    const carriedFrom = Math.max(at - move.carriedBefore, free);
    free = move.begins === 'restoring' ? at : Math.max(at, backedUpAt) + move.restoresAfter;
    const phones = { old: phone, new: move.newPhone ? ++phone : phone };
    return { ...move, at, backedUpAt, carriedFrom, restoredAt: free, phones };
  });
}

function moveEvents({ at, backedUpAt, restoredAt, phones, begins, walk, ...move }) {
  const isFilling = move.newPhone && move.healthFillsAfter !== null;
  return [
    { type: 'backUp', at: backedUpAt, phone: phones.old, isForMove: true, walk },
    { type: 'install', at, phone: phones.new, begins },
    isFilling && { type: 'limitHealth', at, reach: 0 },
    move.turnsHealthOn === 'beforeRestoring' && { type: 'turnHealthOn', at },
    begins !== 'restoring' && { type: 'restore', at: restoredAt },
    move.turnsHealthOn === 'afterRestoring' && { type: 'turnHealthOn', at: restoredAt },
    isFilling && { type: 'limitHealth', at: at + move.healthFillsAfter, reach: null },
  ];
}

function waitForRightClock(events) {
  const [set, putRight] = events.filter(({ type }) => type === 'setClock');
  const during = events.slice(events.indexOf(set), events.indexOf(putRight));
  const waiting = during.filter(({ type }) => NEEDS_RIGHT_CLOCK.includes(type));
  return events
    .filter((event) => !waiting.includes(event))
    .flatMap((event) => (event === putRight ? [event, ...waiting] : event));
}

function oneAfterAnother(items, lengthOf) {
  let free = -Infinity;
  return items.map((item) => {
    const at = Math.max(item.at, free);
    free = at + lengthOf(item);
    return { ...item, at };
  });
}

function phonesCarried({ at, pocket }, moves) {
  const move = moves.findLast(({ newPhone, carriedFrom }) => newPhone && carriedFrom <= at);
  if (!move) return [0];
  if (at >= move.restoredAt) return [move.phones.new];
  return pocket === 'both' ? Object.values(move.phones) : [move.phones[pocket]];
}

/** Every minute of a walk: when it truly was, when the clock said it was, and what saw it. */
function minutesOf(walk, { watch, events, moves }) {
  const carries = watch ? walk.carries : 'phone';
  const phones = carries === 'watch' ? [] : phonesCarried(walk, moves);
  const latest = (type, at) => events.findLast((event) => event.type === type && event.at <= at);
  let record = null;
  return Array.from({ length: walk.length / MINUTE }, (_, index) => {
    const at = walk.at + index * MINUTE;
    const shown = at + (latest('setClock', at)?.error ?? 0);
    if (record?.to !== shown || shown - record.from >= (watch ?? 10 * MINUTE))
      record = { from: shown, steps: 0 };
    record.to = shown + MINUTE;
    record.steps += walk.pace;
    record.endedAt = at + MINUTE;
    record.leavesWatchAt = carries === 'phone' ? Infinity : record.endedAt + walk.watchDelay;
    return { at, shown, zone: latest('land', at)?.zone ?? HOME, steps: walk.pace, phones, record };
  });
}

/** Turns what was drawn into phones, events in order and walked minutes, all in true time. */
export function scriptOf(drawn) {
  const { absence, wrongClock, watch } = drawn;
  const away = (absence?.days ?? 0) * DAY;
  const placed = (item) => ({ ...item, at: EPOCH + item.at + (item.at > absence?.at ? away : 0) });
  const moves = scheduleMoves(drawn.moves.map(placed));
  const begins = drawn.acceptsEarlierSteps ? 'acceptingEarlierSteps' : 'onboarding';

  const middle = inOrder([
    drawn.beginsWithHealth && { type: 'turnHealthOn', at: START },
    ...[...drawn.everyday, ...drawn.boosts].map(placed),
    ...drawn.trips.map(placed).flatMap(tripEvents),
    ...(wrongClock ? clockEvents(placed(wrongClock)) : []),
    ...moves.flatMap(moveEvents),
  ]);
  const end = Math.max(START + ACTIVE_DAYS * DAY + away, (middle.at(-1)?.at ?? 0) + DAY + HOUR);
  const events = oneAfterAnother(
    [
      { type: 'install', at: START, phone: 0, begins },
      ...waitForRightClock(middle),
      { type: 'open', at: end },
    ],
    ({ stay = 0 }) => stay + PAUSE,
  );

  const walks = inOrder([
    ...drawn.walks.flatMap((ofDay, day) =>
      ofDay.map((walk) => ({ ...walk, at: EPOCH + (day - 1) * DAY + walk.time })),
    ),
    ...events.map(({ at, walk }) => walk && { ...walk, at: at - walk.lead }),
  ]);
  const minutes = oneAfterAnother(walks, ({ length }) => length)
    .filter(({ at }) => at < end - 2 * HOUR)
    .flatMap((walk) => minutesOf(walk, { watch, events, moves }));
  return {
    phones: [drawn.phone, ...moves.flatMap((move) => move.newPhone ?? [])],
    events,
    minutes,
  };
}
